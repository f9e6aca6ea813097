import type { Day, FlagReason } from "@shiftpoints/contract";
import {
  disownRefused,
  type FlagAction,
  isMistakeFlag,
  type SendResult,
  seenIn,
} from "@shiftpoints/pending-actions";

import { isRefusal } from "../http/apiError";
import type { Send } from "../http/http";
import { requestTo } from "../http/request";
import { resultOfError } from "./resultOfError";
import type { SenderParts } from "./sendCompletion";

async function raise(send: Send, action: FlagAction, reason: FlagReason): Promise<Day> {
  const { id: actionId, taskId, note, results, madeAt: flaggedAt } = action;
  const body = { actionId, reason, note, results, flaggedAt, seen: seenIn(action) };
  const { data } = await send(requestTo("POST /tasks/{id}/flag", { params: { id: taskId }, body }));
  return data.day;
}

async function askForDay(send: Send, { date }: FlagAction): Promise<Day> {
  const { data } = await send(requestTo("GET /days/{date}", { params: { date }, query: {} }));
  return data;
}

/** Its answer is empty, so the day is asked for afterwards. */
async function withdraw(send: Send, action: FlagAction): Promise<Day> {
  const input = { params: { id: action.taskId }, query: { actionId: action.id } };
  await send(requestTo("DELETE /tasks/{id}/flag", input)).catch((error) => {
    // A task that was deleted or reassigned has lost its flag, which is all that was asked.
    if (!isRefusal(error, 404)) throw error;
  });
  return askForDay(send, action);
}

async function reportMistake({ send, queue }: SenderParts, action: FlagAction): Promise<Day> {
  try {
    return await raise(send, action, "mistake");
  } catch (error) {
    // Even as it refuses, the server takes back the flag that her refused tick had left.
    if (isRefusal(error, 409) || isRefusal(error, 403)) await disownRefused(queue, action);
    // With 409 the tick does not stand, which is all that was asked.
    if (!isRefusal(error, 409)) throw error;
    return askForDay(send, action);
  }
}

function transmit(parts: SenderParts, action: FlagAction): Promise<Day> {
  if (isMistakeFlag(action)) return reportMistake(parts, action);
  return action.reason ? raise(parts.send, action, action.reason) : withdraw(parts.send, action);
}

/** Sends a flag or its withdrawal. It is done only once the day that shows it is in the cache. */
export async function sendFlag(parts: SenderParts, action: FlagAction): Promise<SendResult> {
  const answer = await transmit(parts, action).catch(resultOfError);
  if ("outcome" in answer) return answer;

  try {
    await parts.completions?.storeDay(answer, action);
    return { outcome: "done" };
  } catch {
    return { outcome: "failed", failure: "answerNotStored" };
  }
}
