import { type Member, memberMark } from "@shiftpoints/contract";

import { t } from "./i18n";
import { shownName } from "./serverWords";

type Named = Pick<Member, "userId" | "displayName" | "email" | "sharesName">;

/** A member's name, with what tells her from a namesake. A deleted account's address is empty. */
export const personName = (person: Named): string =>
  person.sharesName && person.email !== ""
    ? t("team.namesake", { name: person.displayName, email: memberMark(person) })
    : shownName(person.displayName);
