import type { CompanyId } from "@shiftpoints/contract";

import { createTurns } from "../../../lib/turns";
import { openReader, type Reader, type ReaderSettings } from "./openReader";

/** Long enough for the save that follows a preview. */
const REST_MS = 30_000;

/** Reads a few files at once, and only one of a company, so that it cannot take every reader. */
export function createReaderPool<Job extends object, Result>(settings: ReaderSettings) {
  const inTurn = createTurns({
    mostRunning: 2,
    mostInHand: 48,
    mostInHandForOneKey: 4,
    busy: "refusal.busyWithFiles",
  });
  const resting: { reader: Reader<Job, Result>; closing: NodeJS.Timeout }[] = [];

  async function takeReader() {
    const last = resting.pop();
    clearTimeout(last?.closing);
    return last?.reader.isOpen() ? last.reader : openReader<Job, Result>(settings);
  }

  async function read(job: Job) {
    const reader = await takeReader();
    try {
      return await reader.read(job);
    } finally {
      if (reader.isOpen()) {
        resting.push({ reader, closing: setTimeout(reader.close, REST_MS).unref() });
      }
    }
  }

  return (companyId: CompanyId, job: Job): Promise<Result> => inTurn(companyId, () => read(job));
}
