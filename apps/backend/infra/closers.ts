export type Closers = ReturnType<typeof createClosers>;

/** Closes things in the reverse of the order in which they were opened, each once. */
export function createClosers() {
  const stack: (() => unknown)[] = [];

  async function closeAll(): Promise<void> {
    const close = stack.pop();
    if (!close) return;
    try {
      await close();
    } finally {
      await closeAll();
    }
  }

  return { add: (close: () => unknown) => void stack.push(close), closeAll };
}
