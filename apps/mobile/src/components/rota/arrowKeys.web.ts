import type { KeyboardEvent } from "react";

const STEPS: Record<string, [rows: number, columns: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

const idOf = (row: number, column: number) => `rota-${row}-${column}`;

/** Props for a cell of the grid, from which the arrow keys lead to its neighbours. */
export const arrowKeysAt = (row: number, column: number) => ({
  id: idOf(row, column),
  onKeyDownCapture(event: KeyboardEvent) {
    const step = STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    document.getElementById(idOf(row + step[0], column + step[1]))?.focus();
  },
});
