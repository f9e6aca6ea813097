import { useStore } from "zustand";

import { Button } from "../components/common/control/Button";
import { Sheet } from "../components/common/sheet/Sheet";
import { Text } from "../components/common/text/Text";
import { linkNotices } from "../data/session/linkNotices";
import { useSession } from "../hooks/SessionContext";
import { dayAndMonth } from "../strings/format";
import { useT } from "../strings/useT";

const close = () => linkNotices.setState({ resetLinksMade: [] });

/** Tells someone who has just signed in which managers made a reset link for her. */
export function LinkMadeSheet() {
  const t = useT();
  const session = useSession();
  const { userId, resetLinksMade } = useStore(linkNotices);
  const isHers = "user" in session && session.user.id === userId;
  if (!isHers || resetLinksMade.length === 0) return null;

  const facts = resetLinksMade.map(({ madeBy, date }) =>
    t("account.linkMade", { name: madeBy, date: dayAndMonth(date) }),
  );
  return (
    <Sheet title={t("account.linkMadeTitle")} onClose={close}>
      <Text>{facts.join(" ")}</Text>
      <Text tone="muted">{t("account.linkMadeAdvice")}</Text>
      <Button label={t("account.linkMadeSeen")} onPress={close} />
    </Sheet>
  );
}
