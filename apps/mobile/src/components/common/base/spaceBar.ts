/** A phone's keyboard presses any control by itself. */
export const onSpaceBar = (_press: () => void) => ({});
