import { randomUUID } from "node:crypto";

import { dateAt, toInstant } from "@shiftpoints/rules";

import { DEFAULT_PREFS } from "../../../apps/backend/feature/account/defaultPrefs";
import { deleteTokensOf, insertToken } from "../../../apps/backend/feature/account/tokenRepository";
import { insertUser, readMe } from "../../../apps/backend/feature/account/userRepository";
import { commonHeaders } from "../../../apps/backend/lib/response";
import { digestOf, newSecret } from "../../../apps/backend/lib/secrets";
import { START, type TestBackend } from "../../../apps/backend/test/testBackend";
import { startVirtualTime } from "./time";

/** A new company on a shared backend: Maria manages Ana and Ben. Time is virtual until `close`. */
export async function createWorld(backend: TestBackend, { now = START, zone = "UTC" } = {}) {
  const { db } = backend.database;
  const time = startVirtualTime(new Date(now).getTime());
  const owners = new Map<string, string>();

  const onServer = <Result>(work: () => Promise<Result>) =>
    time.outside(() => {
      backend.clock.set(time.now());
      backend.logs.length = 0;
      backend.requestLog.length = 0;
      return work();
    });
  const ok = (person, route: string, body?) => onServer(() => backend.ok(person, route, body));

  // People and tokens go straight into the database: hashing passwords would take most of the time.
  async function issueToken(userId: string) {
    const token = newSecret();
    await insertToken(db, { hash: digestOf(token), userId, usedAt: toInstant(time.now()) });
    owners.set(`Bearer ${token}`, userId);
    return token;
  }
  const createPerson = (displayName: string) =>
    onServer(async () => {
      const email = `${randomUUID()}@example.com`;
      const userId = await insertUser(db, {
        email,
        passwordHash: "never checked",
        displayName,
        prefs: DEFAULT_PREFS,
        createdAt: toInstant(time.now()),
      });
      return { email, userId, token: await issueToken(userId) };
    });

  const maria = await createPerson("Maria");
  const { company } = await ok(maria, "POST /companies", { name: "Hotel Demo", timeZone: zone });
  Object.assign(maria, { company }, await ok(maria, "GET /task-types"));
  const { code } = await ok(maria, "POST /invites");
  const ana = await createPerson("Ana");
  const ben = await createPerson("Ben");
  for (const person of [ana, ben]) await ok(person, "POST /join", { code });

  /** Answers as POST /auth/sign-in does, whatever the password. */
  async function signIn({ body }) {
    const { userId } = [maria, ana, ben].find(({ email }) => email === JSON.parse(body).email);
    const signedIn = { token: await issueToken(userId), ...(await readMe(db, userId)) };
    return Response.json(signedIn, { headers: commonHeaders(time.now()) });
  }

  // Lists fall back on the order of ids, so these rise the same way in every run.
  const idPrefix = randomUUID().slice(0, 24);
  let idCount = 0;
  const newId = () => idPrefix + String(++idCount).padStart(12, "0");

  const { quotaBytes } = backend.photos;
  function setQuotaFull(isFull: boolean) {
    backend.photos.quotaBytes = isFull ? 0 : quotaBytes;
  }

  return {
    time,
    zone,
    maria,
    ana,
    ben,
    newId,
    ok,
    call: (person, route: string, body?) => onServer(() => backend.call(person, route, body)),
    sql: async (query: string) => (await onServer(() => db.execute(query))).rows,
    today: () => dateAt(time.now(), zone),
    ownerOf: (authorization: string) => owners.get(authorization),
    assign: (person, fields = {}) =>
      onServer(() => backend.assign(maria, person, { id: newId(), ...fields })),

    /** Ends the tokens on her phones. The test's own way in is renewed. */
    expireTokens: (person) =>
      onServer(async () => {
        await deleteTokensOf(db, person.userId);
        person.token = await issueToken(person.userId);
      }),

    /** An answer in the form that an axios adapter gives. */
    serve: (path: string, init: RequestInit) =>
      onServer(async () => {
        const response = await (path === "/auth/sign-in"
          ? signIn(init)
          : backend.app.request(path, init));
        const headers = Object.fromEntries(response.headers);
        // A request for a photo gets its refusal as bytes too.
        const isPhoto = init.method === "GET" && path.startsWith("/task-photos/");
        const data = await (isPhoto ? response.arrayBuffer() : response.text());
        return { status: response.status, headers, data };
      }),

    setQuotaFull,

    close() {
      setQuotaFull(false);
      time.stop();
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
