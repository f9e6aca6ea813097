import { CRASH_FRAMES, type CrashRequest, codeName, crashRequest } from "@shiftpoints/contract";
import { type KeyValueStorage, parseStored } from "@shiftpoints/pending-actions";
import { parse as parseStack } from "stacktrace-parser";

import { release } from "../../device/release";
import { storageKeys } from "../cache/storageKeys";
import { ApiRefusal } from "../http/apiError";
import { requestTo } from "../http/request";
import type { Account } from "./account";

/** A fault that repeats with every frame must not repeat its report. */
const MOST_REPORTS_PER_RUN = 3;

const ignore = () => undefined;
const asCodeName = (text: string | null | undefined) => codeName.safeParse(text).data;
const fileNameOf = (address: string | null) => address?.split(/[?#]/)[0]?.split("/").at(-1);

export type Crash = { error: unknown; platform: string; screen?: string };

/** Where the fault is in the code. Its message is left out, since it can quote a note. */
function reportOf({ error, platform, screen }: Crash): CrashRequest {
  const { name, message, stack = "" } = error instanceof Error ? error : new Error();
  // Hermes writes "address at" before a place in bytecode, which the parser does not know.
  const places = stack.replace(`${name}: ${message}`, "").replaceAll("address at ", "");
  const frames = parseStack(places)
    .slice(0, CRASH_FRAMES)
    .map((frame) => ({
      function: asCodeName(frame.methodName),
      file: asCodeName(fileNameOf(frame.file)),
      line: frame.lineNumber ?? 0,
      column: frame.column ?? undefined,
    }));
  return { release, platform, screen, errorName: asCodeName(name) ?? "Error", frames };
}

/** Keeps the latest crash in storage until a signed-in user can send it to the server's log. */
export function createCrashReports(storage: KeyValueStorage, signedIn: () => Account | undefined) {
  let reportCount = 0;

  async function send() {
    const account = signedIn();
    const body = account && parseStored(crashRequest, await storage.getItem(storageKeys.crash));
    if (!body) return;
    await account.send(requestTo("POST /crashes", { body })).catch((error) => {
      // A report that the server turned down is not offered again.
      if (!(error instanceof ApiRefusal)) throw error;
    });
    await storage.removeItem(storageKeys.crash);
  }

  const sendKept = () => send().catch(ignore);

  return {
    sendKept,

    /** Resolves once the crash is stored, after which the app may end. Never rejects. */
    async report(crash: Crash) {
      if (++reportCount > MOST_REPORTS_PER_RUN) return;
      await storage.setItem(storageKeys.crash, JSON.stringify(reportOf(crash))).catch(ignore);
      sendKept();
    },
  };
}
