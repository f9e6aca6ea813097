import { createApiHelpers } from "@shiftpoints/backend/test/apiHelpers";

/** The backend tests' shortcuts (`hire`, `assign`…), pointed at a real address. */
export const apiAt = (url: string, now: () => number) =>
  createApiHelpers(
    (path, init) =>
      // They leave a compressed answer as bytes, and fetch would otherwise ask for one.
      fetch(url + path, { ...init, headers: { "accept-encoding": "identity", ...init.headers } }),
    now,
  );
