import { useStore } from "zustand";

import { Button } from "../components/common/control/Button";
import { Sheet } from "../components/common/sheet/Sheet";
import { Text } from "../components/common/text/Text";
import { linkNotices } from "../data/session/linkNotices";
import { useSession } from "../hooks/SessionContext";
import { dayAndMonth } from "../strings/format";
import { shownName } from "../strings/serverWords";
import { useT } from "../strings/useT";

const close = () => linkNotices.setState({}, true);

/** Tells someone who has just signed in which managers made a link into her account. */
export function LinkMadeSheet() {
  const t = useT();
  const session = useSession();
  const { userId, resetLinksMade = [], signInLinksMade = [] } = useStore(linkNotices);
  const isHers = "user" in session && session.user.id === userId;
  if (!isHers || resetLinksMade.length + signInLinksMade.length === 0) return null;

  const facts = [
    ...resetLinksMade.map(({ madeBy, date }) =>
      t("account.linkMade", { name: shownName(madeBy), date: dayAndMonth(date) }),
    ),
    ...signInLinksMade.map(({ madeBy, date }) =>
      t("slips.account.codeMade", { name: shownName(madeBy), date: dayAndMonth(date) }),
    ),
  ];
  const isAboutPassword = resetLinksMade.length > 0 && session.user.email !== null;
  return (
    <Sheet
      title={t(isAboutPassword ? "account.linkMadeTitle" : "slips.account.codeMadeTitle")}
      onClose={close}
    >
      <Text>{facts.join(" ")}</Text>
      <Text tone="muted">
        {t(isAboutPassword ? "account.linkMadeAdvice" : "slips.account.codeMadeAdvice")}
      </Text>
      <Button label={t("account.linkMadeSeen")} onPress={close} />
    </Sheet>
  );
}
