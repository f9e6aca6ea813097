import { PAGES } from "@shiftpoints/contract";
import { useEffect, useState } from "react";

import { isRefusal } from "../../data/http/apiError";
import { session } from "../../data/session/appSession";
import { readInvitingCompany } from "../../data/writes/account";
import { useSession } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { useHeldInvite } from "./heldInvite";
import { OpenInApp } from "./OpenInApp";

/** Without an answer the invite is taken at its word, and joining tells whether it works. */
function CheckedInvite({ code }: { code: string }) {
  const t = useT();
  const isSignedOut = useSession().status === "signedOut";
  const [company, setCompany] = useState<string>();
  const [isRefused, setIsRefused] = useState(false);
  useEffect(() => {
    readInvitingCompany(session, code).then(setCompany, (failure) =>
      setIsRefused(isRefusal(failure, 404) && failure.code === "code_not_valid"),
    );
  }, [code]);

  if (isRefused) return <Banner message={t("people.invited.notValid")} />;
  const invited = company
    ? t("people.invited.to", { company })
    : t("people.invited.withCode", { code });
  const message = isSignedOut ? `${invited} ${t("people.invited.howToJoin")}` : invited;
  return (
    <>
      <Banner tone="accent" message={message} />
      <OpenInApp page={PAGES.join(encodeURIComponent(code))} />
    </>
  );
}

export function InviteNotice() {
  const invite = useHeldInvite();
  return invite && <CheckedInvite key={invite.code} code={invite.code} />;
}
