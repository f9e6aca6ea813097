import * as z from "zod";

export const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: "Error" });
export type ErrorBody = z.infer<typeof errorSchema>;

/** On every API answer: the server's clock when the request arrived, as an ISO instant. */
export const SERVER_TIME_HEADER = "x-server-time";
