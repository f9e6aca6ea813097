import { createNamedLocks } from "./namedLocks";

// A phone runs one copy of the app, its background task included.
export const exclusive = createNamedLocks();

export function onOtherTabWrite(_listener: (key: string) => void) {}
