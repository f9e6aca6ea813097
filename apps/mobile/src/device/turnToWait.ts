import type { Subscribe } from "./ports";

/** A phone runs one copy of the app, which shares its connections with no other. */
export const hasTurnToWait = (): boolean => true;

export const onTurnChange: Subscribe = () => () => undefined;
