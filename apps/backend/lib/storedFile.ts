/** An answer of bytes that never change, sent piece by piece. The caller's browser may keep it. */
export class StoredFile {
  constructor(
    readonly size: number,
    readonly pieces: AsyncIterable<Uint8Array>,
  ) {}
}
