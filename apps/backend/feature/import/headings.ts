import { IMPORT_COLUMNS, type ImportColumn, type ImportQuery } from "@shiftpoints/contract";
import { LANGUAGES, phrase } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";
import { memoize } from "es-toolkit/function";

import { invalidField } from "../../lib/apiError";
import { nameKey } from "../../lib/nameKey";
import { plain } from "./cellValues";

/** Of two that a file has, the earlier here wins: an export has both `assignee` and `name`. */
const HEADINGS: Record<ImportColumn, { en: string[]; es: string[] }> = {
  assignee: {
    en: ["assignee", "assigned to", "email", "e mail", "employee", "member", "person", "name"],
    es: ["asignado a", "asignada a", "asignado", "empleado", "empleada", "responsable", "nombre"],
  },
  title: { en: ["title", "task", "task name"], es: ["titulo", "tarea"] },
  date: { en: ["date"], es: ["fecha"] },
  start: { en: ["start", "start time", "time"], es: ["inicio", "hora de inicio", "hora"] },
  minutes: { en: ["minutes", "duration", "mins", "min"], es: ["minutos", "duracion"] },
  points: { en: ["points", "pts"], es: ["puntos"] },
  type: { en: ["type", "task type", "category"], es: ["tipo", "tipo de tarea", "categoria"] },
  description: { en: ["description"], es: ["descripcion"] },
  overnight: { en: ["overnight"], es: ["nocturna", "nocturno"] },
};

/** "Overnight?" is "overnight". Of units only minutes are dropped: others would change the values. */
const wordsOf = (heading: string) =>
  plain(heading)
    .replace(/\(min\w*\)/, "")
    .replace(/[^\p{L}\p{N}#]+/gu, " ")
    .trim();

/** Our own exports' headings come first, so that a file in any language can be sent back. */
const namesOf = memoize((column: ImportColumn) => [
  ...LANGUAGES.map((language) => wordsOf(translatorFor(language)(`exported.heading.${column}`))),
  ...Object.values(HEADINGS[column]).flat(),
]);

export function isHeader(texts: string[]): boolean {
  const words = new Set(texts.map(wordsOf));
  const isThere = (column: ImportColumn) => namesOf(column).some((name) => words.has(name));
  return IMPORT_COLUMNS.filter(isThere).length >= 3;
}

/** Where each column stands. A heading that the manager picked means nothing else. */
export function placeColumns(headings: string[], query: ImportQuery): Map<ImportColumn, number> {
  const picked = IMPORT_COLUMNS.map((column) => nameKey(query[`${column}Column`] ?? ""));
  const all = headings.map((text, place) => ({ place, key: nameKey(text), words: wordsOf(text) }));
  const free = all.filter(({ key }) => !picked.includes(key));

  function bestFor(column: ImportColumn) {
    const pick = query[`${column}Column`];
    if (pick !== undefined) return all.filter(({ key }) => key === nameKey(pick));
    const exact = free.filter(({ key }) => key === column);
    const alike = namesOf(column).map((name) => free.filter(({ words }) => words === name));
    return [exact, ...alike].find((found) => found.length > 0) ?? [];
  }

  const places = new Map<ImportColumn, number>();
  for (const column of IMPORT_COLUMNS) {
    const [found, twin] = bestFor(column);
    if (twin) throw invalidField("body", phrase("importFault.columnTwice", { column }));
    if (found) places.set(column, found.place);
  }
  return places;
}
