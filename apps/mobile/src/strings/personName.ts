import type { Member } from "@shiftpoints/contract";

import { t } from "./i18n";
import { shownName } from "./serverWords";

type Named = Pick<Member, "displayName" | "email" | "sharesName">;

/** A member's name, with the e-mail address if a colleague has the same name. */
export const personName = ({ displayName, email, sharesName }: Named): string =>
  sharesName && email ? t("team.namesake", { name: displayName, email }) : shownName(displayName);
