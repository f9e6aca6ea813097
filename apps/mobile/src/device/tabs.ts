import { createExclusiveHere } from "../session/exclusiveHere";

// A phone runs one copy of the app, its background task included.
export const exclusive = createExclusiveHere();

export function onOtherTabWrite(_listener: (key: string) => void) {}
