import type { CompanyId } from "@shiftpoints/contract";
import { Mutex, Semaphore } from "async-mutex";

import { tooBusy } from "../../../lib/apiError";
import { openReader, type Reader, type ReaderSettings } from "./openReader";

const MOST_READERS = 2;
const MOST_IN_HAND = 48;
const MOST_IN_HAND_FOR_ONE_COMPANY = 4;
/** Long enough for the save that follows a preview. */
const REST_MS = 30_000;

/** Reads a few files at once, and only one of a company, so that it cannot take every reader. */
export function createReaderPool<Job extends object, Result>(settings: ReaderSettings) {
  const places = new Semaphore(MOST_READERS);
  const resting: { reader: Reader<Job, Result>; closing: NodeJS.Timeout }[] = [];
  const inHand = new Set<{ companyId: CompanyId; companyTurn: Mutex }>();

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

  return async function readInTurn(companyId: CompanyId, job: Job): Promise<Result> {
    const own = [...inHand].filter((each) => each.companyId === companyId);
    if (inHand.size >= MOST_IN_HAND || own.length >= MOST_IN_HAND_FOR_ONE_COMPANY) {
      throw tooBusy("refusal.busyWithFiles");
    }
    const ticket = { companyId, companyTurn: own[0]?.companyTurn ?? new Mutex() };
    inHand.add(ticket);
    try {
      return await ticket.companyTurn.runExclusive(() => places.runExclusive(() => read(job)));
    } finally {
      inHand.delete(ticket);
    }
  };
}
