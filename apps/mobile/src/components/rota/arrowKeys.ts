/** A phone's keyboard moves between controls with its arrows by itself. */
export const arrowKeysAt = (_row: number, _column: number) => ({});
