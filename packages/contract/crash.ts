import * as z from "zod/mini";

import { fault } from "./fault";
import { body, count } from "./fields";

export const CRASH_FRAMES = 15;

/** A name from the app's code. It cannot hold a sentence, an address or a query. */
export const codeName = z
  .string()
  .check(z.regex(/^[\w$.+-]{1,100}$/, fault("validation.codeName")));

/** There is no message, because an error's message can quote what a user typed. */
export const crashRequest = body({
  release: codeName,
  platform: codeName,
  errorName: codeName,
  screen: z.optional(codeName).check(z.describe("The screen that failed to draw, if it was one.")),
  frames: z
    .array(
      z.object({
        function: z.optional(codeName),
        file: z.optional(codeName),
        line: count,
        column: z.optional(count),
      }),
    )
    .check(z.maxLength(CRASH_FRAMES, fault("validation.frames", { most: CRASH_FRAMES }))),
});
export type CrashRequest = z.infer<typeof crashRequest>;
