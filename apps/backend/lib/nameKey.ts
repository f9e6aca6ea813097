import { memberMark } from "@shiftpoints/contract";
import { compareText } from "@shiftpoints/rules";

/** Names that differ only in case, spacing, invisible marks or an accent's encoding read as one. */
export const nameKey = (name: string): string =>
  name
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();

/** The people, each marked with whether another of them has the same name. */
export function markNamesakes<Person extends { displayName: string }>(people: Person[]) {
  const keyed = people.map((person) => ({ person, key: nameKey(person.displayName) }));
  const uses = new Map<string, number>();
  for (const { key } of keyed) uses.set(key, (uses.get(key) ?? 0) + 1);
  return keyed.map(({ person, key }) => ({ ...person, sharesName: uses.get(key) !== 1 }));
}

export const compareNames = new Intl.Collator("en").compare;

type Named = { displayName: string; userId: string };

/** Such as "Ana (ana@example.com)" or "Ana (#3f9a)": a name that no namesake has. */
export const markedName = (person: Named & { email: string | null }) =>
  `${person.displayName} (${memberMark(person)})`;

/** The order of every list of people. */
export const byName = (a: Named, b: Named) =>
  compareNames(a.displayName, b.displayName) || compareText(a.userId, b.userId);
