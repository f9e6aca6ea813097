import type * as z from "zod/mini";

/** The part of AsyncStorage that we use. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};

/** Runs `work` while nobody else, in any tab, runs under the same name. */
export type Exclusive = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

/** Stored JSON of the expected shape, or undefined when it is missing, corrupt or of another. */
export function parseStored<Value>(schema: z.ZodMiniType<Value>, json: string | null) {
  try {
    return json === null ? undefined : schema.safeParse(JSON.parse(json)).data;
  } catch {
    return undefined;
  }
}

export const keysUnder = async (storage: KeyValueStorage, prefix: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
