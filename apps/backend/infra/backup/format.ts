import { createReadStream } from "node:fs";
import { pipeline, Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { constants, createGunzip, createGzip } from "node:zlib";

import { type BeforeAppearing, writePrivateFile } from "../files";
import { OperatorError, reasonOf } from "../operatorError";

// A backup is plain SQL that psql loads as it is, gzipped or not. Comments frame its statements, so
// that restore can read one at a time without parsing SQL.
const TITLE = "-- Shiftpoints backup, format 1";
const BREAK = "--> statement-breakpoint";
const OPENING = `${TITLE}\nBEGIN;`;
const ENDING = "COMMIT;";

/** The setting in which a backup names the moment that it holds. Those of 1.1.0 and before do not. */
export const MOMENT_SETTING = "shiftpoints.backup_moment";

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

/** A pipeline's failure also reaches whoever reads its last stream. */
const leftToTheReader = () => {};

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

export type BackupText = AsyncIterable<string | Uint8Array>;

/** Compresses if the file's name ends in .gz. */
export async function saveBackup(file: string, sql: BackupText, beforeAppearing?: BeforeAppearing) {
  if (!file.endsWith(".gz")) return writePrivateFile(file, sql, beforeAppearing);
  const source = Readable.from(sql, { objectMode: false });
  const gzip = createGzip({ level: constants.Z_BEST_SPEED, chunkSize: 2 ** 18 });
  await writePrivateFile(file, pipeline(source, gzip, leftToTheReader), beforeAppearing);
}

/** The file's text, whatever its name says, with Unix line ends and no byte-order mark. */
async function* textOf(file: string) {
  const isGzip = GZIP_SIGNATURE.equals(await buffer(createReadStream(file, { end: 1 })));
  const stored = createReadStream(file);
  const decoder = new TextDecoder();
  try {
    for await (const bytes of isGzip ? pipeline(stored, createGunzip(), leftToTheReader) : stored) {
      // A carriage return in anyone's text is written as an escape, so these are all line ends.
      yield decoder.decode(bytes, { stream: true }).replaceAll("\r", "");
    }
  } catch (error) {
    throw new OperatorError(`${file} is cut short or damaged: ${reasonOf(error)}.`);
  }
}

async function* linesOf(file: string) {
  let unfinished = "";
  for await (const text of textOf(file)) {
    const lines = text.split("\n");
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? "";
    yield* lines;
  }
  yield unfinished;
}

/** Looks only at the start, so that a wrong file is refused before anything is set up. */
export async function requireBackup(file: string) {
  for await (const start of textOf(file)) {
    if (start.startsWith(`${TITLE}\n`)) return;
    break;
  }
  throw new OperatorError(`${file} is not a Shiftpoints backup.`);
}

/** Gives the statements between BEGIN and COMMIT, and throws at the end of a file cut short. */
export async function* readStatements(file: string) {
  let lines: string[] = [];
  for await (const line of linesOf(file)) {
    if (line !== BREAK) {
      lines.push(line);
      continue;
    }
    const statement = lines.join("\n");
    lines = [];
    if (statement !== OPENING) yield statement;
  }
  if (lines.join("").trim() !== ENDING) throw new OperatorError(`${file} is cut short.`);
}
