/** A browser fetches only its reader's language, and the session's start waits for that. */
export const wordsAtStart = {};
