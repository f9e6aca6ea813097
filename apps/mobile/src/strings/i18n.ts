import { isolated } from "@shiftpoints/contract";
import i18next from "i18next";

import { account } from "./en/account";
import { board } from "./en/board";
import { calendar, common, errors } from "./en/common";
import { flags } from "./en/flags";
import { history } from "./en/history";
import { notifications } from "./en/notifications";
import { outbox } from "./en/outbox";
import { people } from "./en/people";
import { performance } from "./en/performance";
import { plan, routines } from "./en/plan";
import { profile } from "./en/profile";
import { refresh } from "./en/refresh";
import { reports } from "./en/reports";
import { rota } from "./en/rota";
import { server } from "./en/server";
import { taskImport } from "./en/taskImport";
import { team } from "./en/team";
import { day, task, week } from "./en/work";

const en = {
  translation: {
    account,
    board,
    calendar,
    common,
    day,
    errors,
    flags,
    history,
    notifications,
    outbox,
    people,
    performance,
    plan,
    profile,
    refresh,
    rota,
    reports,
    routines,
    server,
    task,
    taskImport,
    team,
    week,
  },
};

declare module "i18next" {
  // biome-ignore lint/style/useConsistentTypeDefinitions: only an interface can extend the library's
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

// React Native draws text as text, so a value needs no escaping, only keeping to its place.
i18next.init({
  lng: "en",
  resources: { en },
  initAsync: false,
  interpolation: { escape: isolated },
});

const said = new Map<string, unknown>();

/** Keeps the sentences that take no value or only a count: every row of a list asks for several. */
function remembering(key: never, values?: { count?: number }) {
  const isPlain = Object.keys(values ?? {}).every((name) => name === "count");
  if (!isPlain) return i18next.t(key, values as never);
  const id = `${key} ${values?.count}`;
  if (!said.has(id)) said.set(id, i18next.t(key, values as never));
  return said.get(id);
}

export const t = remembering as unknown as typeof i18next.t;
