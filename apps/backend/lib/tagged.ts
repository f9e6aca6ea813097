/**
 * An answer whose ETag the handler made itself, so that it can tell that the caller's copy is
 * current without building another. Without `answer` it is a 304.
 */
export class Tagged<Answer> {
  constructor(
    readonly tag: string,
    readonly answer?: Answer,
  ) {}
}

/** The tags in an If-None-Match header, without their quotes. */
export const tagsIn = (ifNoneMatch = ""): string[] =>
  Array.from(ifNoneMatch.matchAll(/"([^"]*)"/g), ([, tag = ""]) => tag);
