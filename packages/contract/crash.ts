import * as z from "zod";

import { body, count } from "./fields";

export const CRASH_FRAMES = 15;

/** A name from the app's code. It cannot hold a sentence, an address or a query. */
export const codeName = z.string().regex(/^[\w$.+-]{1,100}$/, "Send a name from the app's code");

/** There is no message, because an error's message can quote what a user typed. */
export const crashRequest = body({
  release: codeName,
  platform: codeName,
  errorName: codeName,
  screen: codeName.optional().describe("The screen that failed to draw, if it was one."),
  frames: z
    .array(
      z.object({
        function: codeName.optional(),
        file: codeName.optional(),
        line: count,
        column: count.optional(),
      }),
    )
    .max(CRASH_FRAMES, `Send at most ${CRASH_FRAMES} frames`),
});
export type CrashRequest = z.infer<typeof crashRequest>;
