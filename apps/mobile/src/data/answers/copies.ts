import type { Me, Role } from "@shiftpoints/contract";
import type { Exclusive, KeyValueStorage, Queue } from "@shiftpoints/pending-actions";
import { presentAt } from "@shiftpoints/rules";

import { createAnswerCache } from "../cache/answerCache";
import type { Send } from "../http/http";
import { type Answers, createAnswers } from "./answers";
import { createCurrency } from "./currency";
import { trackWeeks, weeksOf } from "./knownWeeks";
import { trackMarks } from "./marks";
import { createOfflineStore, rankInCache } from "./offlineStore";
import { trackOwnCompletions } from "./ownCompletions";
import { FACE_KEY, photoQuery } from "./photo";
import { profileResource } from "./profile";
import { createSync } from "./sync";
import { weekAddressOf } from "./week";
import { createWeekPull } from "./weekPull";

type CopiesParts = {
  ports: { storage: KeyValueStorage; exclusive: Exclusive };
  cachePrefix: string;
  send: Send;
  queue: Queue;
  now: () => number;
  zone: string;
  isOpen: () => boolean;
  onAccount: (me: Me) => Promise<unknown>;
};

/** The first parts of the keys that only a manager may hold, beside members' weeks. */
const MANAGERS_KINDS = [
  "board",
  "invites",
  "memberStats",
  "report",
  "rota",
  "routines",
  "team",
  FACE_KEY,
];

const isAboutColleagues = (key: string) =>
  MANAGERS_KINDS.some((kind) => key === kind || key.startsWith(`${kind}.`)) ||
  Boolean(weekAddressOf(key)?.memberId);

/** Wires together the phone's copies of the server's answers, in memory and in storage. */
export function openCopies(parts: CopiesParts) {
  const { ports, cachePrefix, send, queue, now, zone, isOpen, onAccount } = parts;
  const present = () => presentAt(now(), zone);
  const calendar = { queue, today: () => present().today };
  let role: Role | undefined;

  const cache = createAnswerCache({
    ...ports,
    prefix: cachePrefix,
    now,
    isOpen,
    rankOf: (key) => rankInCache(key, calendar),
    onDropped: (key): void => offline.noteDropped(key),
  });
  const offline = createOfflineStore({
    ...calendar,
    cache,
    held: (key) => answers.client.getQueryData([key]),
  });
  const answers: Answers = createAnswers({
    send,
    cache,
    now,
    save: offline.save,
    confirm: (resource) => currency.confirm(resource),
    mayHold: (key) => role === "manager" || !isAboutColleagues(key),
  });

  const weeks = trackWeeks(answers);
  const ownWeeks = () => weeksOf(weeks.getState());
  const { untoldChanges, markTold, ...marking } = trackMarks(weeks, cache, present);
  const sync = createSync({ client: answers.client, send, onAccount });
  const completions = trackOwnCompletions({ answers, sync, queue, ownWeeks });
  const currency = createCurrency({ answers, sync, completions, ownWeeks });

  return {
    cache,
    answers,
    weeks,
    ...marking,
    sync,
    currency,
    unstoredDates: offline.unstoredDates,
    completions,
    pullWeek: createWeekPull({ weeks, untoldChanges, markTold, present, send, pull: answers.pull }),

    /** Has the user's photo in storage, whether or not Profile was ever opened. */
    keepPhoto() {
      const photoUrl = answers.peek(profileResource)?.data.user.photoUrl ?? null;
      return answers.client.query(photoQuery({ cache, send, now }, photoUrl));
    },

    /** Only a manager may hold colleagues' data. What cannot be cleared now is at the next start. */
    setRole(next: Role) {
      role = next;
      if (role !== "manager") answers.forgetForbidden().catch(() => undefined);
    },
  };
}
