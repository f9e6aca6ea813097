import type { Day, FlagReason } from "@shiftpoints/contract";
import { type FlagAction, type SendResult, seenIn } from "@shiftpoints/pending-actions";

import { isRefusal } from "../http/apiError";
import type { Send } from "../http/http";
import { requestTo } from "../http/request";
import { resultOfError } from "./resultOfError";
import type { SenderParts } from "./sendCompletion";

type DayHeard = { day: Day; heardAt: number };

async function raise(send: Send, action: FlagAction, reason: FlagReason): Promise<DayHeard> {
  const { id: actionId, taskId, note, madeAt: flaggedAt } = action;
  const body = { actionId, reason, note, flaggedAt, seen: seenIn(action) };
  const { data, serverTime } = await send(
    requestTo("POST /tasks/{id}/flag", { params: { id: taskId }, body }),
  );
  // The server's time in an answer is from when the request arrived, before the change.
  return { day: data.day, heardAt: Math.max(serverTime, Date.parse(data.task.updatedAt)) };
}

/** Its answer is empty, so the day is asked for afterwards. */
async function withdraw(send: Send, { id: actionId, taskId, date }: FlagAction): Promise<DayHeard> {
  const input = { params: { id: taskId }, query: { actionId } };
  await send(requestTo("DELETE /tasks/{id}/flag", input)).catch((error) => {
    // A task that was deleted or reassigned has lost its flag, which is all that was asked.
    if (!isRefusal(error, 404)) throw error;
  });
  const { data, serverTime } = await send(
    requestTo("GET /days/{date}", { params: { date }, query: {} }),
  );
  return { day: data, heardAt: serverTime };
}

/** Sends a flag or its withdrawal. It is done only once the day that shows it is in the cache. */
export async function sendFlag(
  { send, completions }: SenderParts,
  action: FlagAction,
): Promise<SendResult> {
  const sending = action.reason ? raise(send, action, action.reason) : withdraw(send, action);
  const answer = await sending.catch(resultOfError);
  if ("outcome" in answer) return answer;

  try {
    await completions.storeDay(answer.day, action, answer.heardAt);
    return { outcome: "done" };
  } catch {
    return { outcome: "failed", failure: "answerNotStored" };
  }
}
