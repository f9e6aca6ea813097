import { computeStats, presentAt } from "@shiftpoints/rules";

import { ownProblemsResource } from "../../../apps/mobile/src/data/browse/resources";
import { profileResource, statsResource } from "../../../apps/mobile/src/data/own/resources";
import { answersToOffer, writeAnswer } from "../../../apps/mobile/src/data/proof/answers";
import {
  changeProblemDraft,
  readProblemDraft,
} from "../../../apps/mobile/src/data/proof/problemDraft";
import { subjectOfProblem, subjectOfStep } from "../../../apps/mobile/src/data/proof/proofDrafts";
import { announceNews } from "../../../apps/mobile/src/data/queue/announceNews";
import { currentNews } from "../../../apps/mobile/src/data/queue/currentNews";
import { queueAsSecond } from "../../../apps/mobile/src/data/queue/enteredSecond";
import { describeNews } from "../../../apps/mobile/src/data/queue/kinds";
import { keepInSync } from "../../../apps/mobile/src/data/session/keepInSync";
import { createSession } from "../../../apps/mobile/src/data/session/session";
import { ownDaysOf } from "../../../apps/mobile/src/data/weeks/knownWeeks";
import { weekResource } from "../../../apps/mobile/src/data/weeks/week";
import { signIn } from "../../../apps/mobile/src/data/writes/account";
import { fromBase64 } from "../../../apps/mobile/src/device/jpeg";
import { createNamedLocks } from "../../../apps/mobile/src/device/namedLocks";
import { ONE_PIXEL_JPEG } from "../../../apps/mobile/test/setup/picture";
import {
  layOverDays,
  layOverHistory,
  layOverProblems,
  layOverProfile,
  runningLists,
} from "../../../packages/pending-actions";
import { createDisk } from "./disk";
import { createNetwork } from "./network";
import { idle } from "./time";
import type { World } from "./world";

export const PICTURE = fromBase64(ONE_PIXEL_JPEG);

const openCamera = async () => ({ outcome: "taken", jpeg: PICTURE });

/** What Week, Performance and Profile draw, put together as their hooks do. */
function screensOf({ workspace, user }) {
  const { own, account, weeks, lists, now, zone } = workspace;
  const days = () => layOverDays(ownDaysOf(weeks.getState()), account.queue.list(), now(), zone);
  return {
    days,
    day: (date = workspace.today()) => days().find((day) => day.date === date),
    task: ({ id }) =>
      days()
        .flatMap((day) => day.tasks)
        .find((task) => task.id === id),
    /** "For anyone" on Week. */
    lists: () => runningLists(lists.getState(), presentAt(now(), zone)),
    /** What the fields of a task's steps hold. */
    answers: (task) => answersToOffer(account, task),
    problemDraft: (task?) => readProblemDraft(account, subjectOfProblem(task)),
    async problems() {
      await workspace.browsed.restore(ownProblemsResource);
      const fetched = workspace.browsed.peek(ownProblemsResource)?.data.problems ?? [];
      return layOverProblems(fetched, account.queue.list(), user);
    },
    /** Its card under Unsent work. */
    card(stored) {
      const news = currentNews(stored, days(), lists.getState(), now());
      return { ...news, ...describeNews(news.action, workspace.today()) };
    },
    stats(period) {
      const { data } = own.peek(statsResource);
      const history = layOverHistory(data, days());
      return computeStats({ period, history, taskTypes: data.taskTypes, now: now(), zone });
    },
    profile: () => layOverProfile(own.peek(profileResource).data, days()),
    updatedAt: () => own.peek(weekResource(workspace.today()))?.fetchedAt,
  };
}

/** The app's real core on a simulated device. Two with one `disk` and `locks` are browser tabs. */
export function createPhone(world: World, { skewMs = 0, disk = createDisk(), locks = null } = {}) {
  const network = createNetwork((path, init) => world.serve(path, init));
  let app = null;

  const phone = {
    disk,
    network,
    /** How far its clock is ahead. */
    skewMs,
    /** The address built into the app at its next start; null makes it ask for one. */
    builtInServer: "",
    /** The headlines of the refusals and corrections that were shown as toasts. */
    toasts: [],
    /** The same toasts, each with all its lines. */
    toastTexts: [],
    languageTags: ["en-GB"],
    isInForeground: true,
    onWorkspace: (_workspace) => {},

    get session() {
      return app.session;
    },
    get state() {
      return app.session.state.getState();
    },
    get workspace() {
      return phone.state.workspace;
    },
    get actions() {
      return phone.state.account.queue.list();
    },
    get shows() {
      return screensOf(phone.state);
    },

    /** Kills the app if it runs, and opens it. No request has been answered when this resolves. */
    async restart() {
      if (app) {
        app.isAlive = false;
        app.stopSync?.();
        disk.resume();
      }
      app = launch();
      app.session.start();
      await idle();
    },

    /** The app comes to the foreground, or the system reports a change of network. */
    async wake() {
      const { status, account } = phone.state;
      if (status === "withoutCompany") phone.session.checkAccount(account).catch(() => {});
      phone.isInForeground = true;
      for (const listener of app.wakeListeners) listener();
      await idle();
    },

    async setOnline(isOnline: boolean) {
      network.isOnline = isOnline;
      if (!isOnline) await network.settle((exchange) => exchange.lose());
      await phone.wake();
    },

    /** Answers all that the app then asks. The requests in `held` stay on their way. */
    async signIn(person, held = []) {
      await Promise.all([
        signIn(phone.session, { email: person.email }),
        network.settle(undefined, held),
      ]);
    },

    signOut: () => phone.session.signOut(phone.state.account),

    /** "Mark complete" and "Confirm". Resolves when the toast would show. */
    async complete(task, note = "", repeats?) {
      const { workspace } = phone;
      const action = await workspace.complete(task, note, repeats);
      workspace.sendQueue();
      return action;
    },

    /** "Send what I entered", at a shared task that a colleague has completed. */
    async sendEntered(done) {
      const { workspace, company } = phone.state;
      const action = await queueAsSecond(done, { ...workspace, companyId: company.id });
      workspace.sendQueue();
      return action;
    },

    /** `given` is `{ done }` or `{ typed }`, or nothing to clear the step. */
    answer: (task, step, given = {}) => writeAnswer(phone.state.account, task, { step, ...given }),

    /** For a step, or without one for the problem at `task`, if any. Gives the outcome. */
    takePhoto: (task?, step?, open = openCamera) =>
      phone.state.account.camera.take(
        step ? subjectOfStep(task, step) : subjectOfProblem(task),
        open,
      ),

    typeProblem: (text: string, task?) =>
      changeProblemDraft(phone.state.account, subjectOfProblem(task), { text }),

    /** Sends the problem's draft. Resolves when the toast would show. */
    async reportProblem(task?) {
      const { workspace } = phone;
      await workspace.reportProblem(subjectOfProblem(task));
      workspace.sendQueue();
    },

    /** Gives the error that the pull ends with, if any. */
    pull: (date = world.today()) =>
      phone.workspace.withPull(phone.workspace.weekAt(date).pull).catch((error) => error),
  };

  function launch() {
    const isAlive = () => run.isAlive;
    const session = createSession({
      ...disk.mount(isAlive),
      baseUrl: phone.builtInServer,
      adapter: network.adapterFor(isAlive),
      exclusive: locks ?? createNamedLocks(),
      deviceNow: () => world.time.now() + phone.skewMs,
      languageTags: () => phone.languageTags,
      phoneFormats: () => ({ region: "GB", clock: "h23" }),
      newId: world.newId,
    });
    const run = { session, isAlive: true, wakeListeners: new Set() };

    const onWake = (listener) => {
      run.wakeListeners.add(listener);
      return () => run.wakeListeners.delete(listener);
    };
    // As useSessionSync does.
    session.state.subscribe(({ workspace }, before) => {
      if (!run.isAlive || workspace === before.workspace) return;
      run.stopSync?.();
      if (!workspace) return;
      phone.onWorkspace(workspace);
      const stopSending = keepInSync(workspace, session.http, [onWake]);
      const stopAnnouncing = announceNews({
        ...workspace,
        isInForeground: () => phone.isInForeground,
        onForeground: onWake,
        showToast(message, detail) {
          phone.toasts.push(message);
          phone.toastTexts.push(`${message}\n${detail}`);
        },
      });
      run.stopSync = () => {
        stopSending();
        stopAnnouncing();
      };
    });
    return run;
  }

  return phone;
}

export type Phone = ReturnType<typeof createPhone>;
