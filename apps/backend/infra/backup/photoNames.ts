import { JOURNAL } from "../database/migrations";
import type { PhotoKey } from "../photos/photoFiles";
import { readStatements } from "./format";
import type { Table } from "./snapshot";

// A backup names the photos that it needs in comments, above their rows. That table comes before
// all others, so that the names are read without the rest.

export const PHOTO_TABLE = 'public."task_photos"';
const NAMING_LINE = /^-- photo ([0-9a-f-]{36})\/([0-9a-f-]{36})\/([0-9a-f-]{36})$/gm;

export function namePhotos({ columns }: Table, rows: (string | null)[][]): string {
  return rows
    .map((values) => Object.fromEntries(columns.map((column, at) => [column, values[at]])))
    .filter((row) => row.stored_at && !row.removed_at)
    .map((row) => `-- photo ${row.company_id}/${row.taker_id}/${row.id}\n`)
    .join("");
}

export async function readNamedPhotos(file: string): Promise<PhotoKey[]> {
  const photos: PhotoKey[] = [];
  for await (const statement of readStatements(file)) {
    if (statement.startsWith(`INSERT INTO ${JOURNAL}`)) break;
    for (const [, companyId = "", takerId = "", id = ""] of statement.matchAll(NAMING_LINE)) {
      photos.push({ companyId, takerId, id });
    }
  }
  return photos;
}
