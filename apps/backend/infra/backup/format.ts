import { createReadStream } from "node:fs";
import { open } from "node:fs/promises";
import { text as readText } from "node:stream/consumers";

import { OperatorError } from "../operatorError";

// A backup is plain SQL that psql loads as it is. Comments frame its statements, so that restore
// can read one at a time without parsing SQL.
const TITLE = "-- Shiftpoints backup, format 1\n";
const BREAK = "--> statement-breakpoint";
const OPENING = `${TITLE}BEGIN;`;
const ENDING = "COMMIT;";

export async function* writeStatements(statements: AsyncIterable<string>) {
  yield `${OPENING}\n${BREAK}\n`;
  for await (const statement of statements) {
    yield `${statement.trim().replace(/;$/, "")};\n${BREAK}\n`;
  }
  yield `${ENDING}\n`;
}

/** Text as a literal on one line, so that nothing a person typed can pass for the frame. */
export function literal(text: string | null): string {
  if (text === null) return "NULL";
  const escaped = text.replace(/['\\\p{Cc}\p{Zl}\p{Zp}]/gu, (character) =>
    `'\\`.includes(character)
      ? character.repeat(2)
      : `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
  return escaped === text ? `'${text}'` : `E'${escaped}'`;
}

/** Looks only at the first line, so that a wrong file is refused before anything is set up. */
export async function requireBackup(file: string) {
  const start = await readText(createReadStream(file, { end: TITLE.length - 1 }));
  if (start !== TITLE) throw new OperatorError(`${file} is not a Shiftpoints backup.`);
}

/** Gives the statements between BEGIN and COMMIT, and throws at the end of a file cut short. */
export async function* readStatements(file: string) {
  const handle = await open(file);
  try {
    let lines: string[] = [];
    for await (const line of handle.readLines({ autoClose: false })) {
      if (line !== BREAK) {
        lines.push(line);
        continue;
      }
      const statement = lines.join("\n");
      lines = [];
      if (statement !== OPENING) yield statement;
    }
    if (lines.join("").trim() !== ENDING) throw new OperatorError(`${file} is cut short.`);
  } finally {
    await handle.close();
  }
}
