import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import type { Company, TaskType } from "@shiftpoints/contract";
import { dateAt } from "@shiftpoints/rules";

export const PASSWORD = "correct horse";

export type Person = Record<"email" | "password" | "displayName" | "token" | "userId", string>;
export type Manager = Person & { company: Company; taskTypes: TaskType[] };

type Requester = (path: string, init: RequestInit) => Response | Promise<Response>;

/** Shortcuts for calling a backend and setting up people and tasks, in-process or over HTTP. */
export function createApiHelpers(
  request: Requester,
  now: () => number,
  onAnswer?: (route: string, answer: object) => void,
) {
  /** `route` is like "GET /week". Bytes and strings are sent as they are, anything else as JSON. */
  async function call(person: { token: string } | null, route: string, body?, headers = {}) {
    const [method, path] = route.split(" ");
    const isRaw = typeof body === "string" || body instanceof Uint8Array;
    const response = await request(path, {
      method,
      body: isRaw ? body : JSON.stringify(body),
      headers: { ...(person && { authorization: `Bearer ${person.token}` }), ...headers },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      response.headers.get("content-type") === "application/json" &&
      !response.headers.has("content-encoding");
    // Mail leaves just after the answer.
    await setImmediate();
    const answer = {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
    onAnswer?.(route, answer);
    return answer;
  }

  /** The body of a call that must succeed. */
  async function ok(person: { token: string } | null, route: string, body?) {
    const answer = await call(person, route, body);
    if (answer.status < 300) return answer.body;
    throw new Error(`${route} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
  }

  async function signUp(displayName = "Ana", email = `${randomUUID()}@example.com`) {
    const credentials = { email, password: PASSWORD };
    const { token, user } = await ok(null, "POST /auth/sign-up", { ...credentials, displayName });
    return { ...credentials, displayName, token, userId: user.id };
  }

  /** A new company's manager, with `company` and its `taskTypes`. */
  async function createCompany({ name = "Hotel Demo", timeZone = "UTC", manager = "Maria" } = {}) {
    const person = await signUp(manager);
    const { company } = await ok(person, "POST /companies", { name, timeZone });
    const { taskTypes } = await ok(person, "GET /task-types");
    return { ...person, company, taskTypes };
  }

  async function hire(manager: Manager, displayName = "Ana", email?: string) {
    const person = await signUp(displayName, email);
    const { code } = await ok(manager, "POST /invites");
    await ok(person, "POST /join", { code });
    return person;
  }

  /** A valid body for POST /tasks: 30 minutes and 20 points today, unless `fields` differ. */
  const taskFor = (manager: Manager, assignee: { userId: string }, fields = {}) => ({
    assigneeId: assignee.userId,
    title: "Clean room 101",
    typeId: manager.taskTypes[0].id,
    date: dateAt(now(), manager.company.timeZone),
    start: "09:00",
    durationMin: 30,
    points: 20,
    ...fields,
  });

  return {
    call,
    ok,
    signUp,
    createCompany,
    hire,
    taskFor,
    assign: (manager: Manager, assignee: { userId: string }, fields = {}) =>
      ok(manager, "POST /tasks", taskFor(manager, assignee, fields)),
    complete: (person: { token: string }, task: { id: string }, fields = {}) =>
      ok(person, `POST /tasks/${task.id}/complete`, fields),
  };
}
