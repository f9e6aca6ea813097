import { useFocusEffect } from "@react-navigation/native";
import { LIMITS, type Member, PAGES } from "@shiftpoints/contract";
import { formatsFor, pickLanguage } from "@shiftpoints/i18n";
import { DAY_MS, dateAt, timeAt } from "@shiftpoints/rules";
import { useCallback } from "react";

import { createSignInLink } from "../../../data/writes/newMembers";
import { forgetPrinted, printHtml } from "../../../device/printer";
import { useAtWork } from "../../../hooks/SessionContext";
import { useServerLink } from "../../../hooks/useConnection";
import { loadTranslator, wording } from "../../../strings/i18n";
import { personName } from "../../../strings/personName";
import { useT } from "../../../strings/useT";
import { confirm } from "../../common/sheet/ConfirmSheet";
import { type Slip, slipsHtml } from "./slipsHtml";

/** Makes and prints sign-in codes. The server cannot show one again, so only a screen holds it. */
export function useSlips() {
  const t = useT();
  const { workspace, company } = useAtWork();
  const server = useServerLink("");
  useFocusEffect(useCallback(() => forgetPrinted, []));

  const mayHoldCode = ({ lastSignInLink: last }: Member) =>
    last !== undefined && workspace.now() < Date.parse(last.at) + LIMITS.signInLinkDays * DAY_MS;

  /** Asks only where a new code takes something away. */
  async function confirmNewCode(member: Member) {
    const warnings = [
      mayHoldCode(member) && t("slips.code.replaces"),
      !member.awaitsSignIn && t(member.email ? "slips.code.clears" : "slips.code.signsOut"),
    ].filter(Boolean);
    const title = t("slips.code.question", { name: personName(member) });
    return warnings.length === 0 || (await confirm({ title, message: warnings.join("\n\n") }));
  }

  async function make(member: Member): Promise<Slip> {
    const made = await createSignInLink(workspace, member.userId);
    const language = pickLanguage([made.language]);
    const inHerWords = await loadTranslator(language);
    const link = server + PAGES.signInLink(made.token);
    const { region, clock } = wording.getState();
    const formats = formatsFor({ language, region, clock });
    const expiresAt = Date.parse(made.expiresAt);
    const date = formats.shortDate(dateAt(expiresAt, company.timeZone), workspace.today());
    const time = formats.time(timeAt(expiresAt, company.timeZone));
    return {
      name: personName(member),
      company: company.name,
      language,
      link,
      howTo: inHerWords("slips.slip.scan"),
      terms: inHerWords("slips.slip.terms", { date, time }),
      message: inHerWords("slips.code.message", { name: member.displayName, link }),
    };
  }

  return {
    mayHoldCode,
    confirmNewCode,
    make,
    print: (slips: Slip[]) => printHtml(slipsHtml(slips)),
  };
}
