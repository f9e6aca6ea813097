import type { Board } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import { requestTo } from "../http/request";
import type { Resource } from "./resource";

/** One date of the whole team. For managers only. */
export const boardResource = (date: LocalDate): Resource<Board> => ({
  key: `board.${date}`,
  ...requestTo("GET /board", { query: { date } }),
});
