import type { WorkMove } from "@shiftpoints/contract";
import { type LocalDate, sumBy } from "@shiftpoints/rules";

import { dateRange, dotted } from "../../../strings/format";
import { t } from "../../../strings/i18n";

export const movesTitle = (name: string, moves: WorkMove[]): string =>
  t("rota.moves.title", { name, count: sumBy(moves, (move) => move.count) });

/** "First floor · 8–12 Jan · 10 tasks go to Ben" */
export const moveText = (move: WorkMove, today: LocalDate): string =>
  dotted(
    move.routineName,
    dateRange(move, today),
    move.taker
      ? t("rota.moves.goTo", { count: move.count, name: move.taker.displayName })
      : t("rota.moves.toNobody", { count: move.count }),
  );
