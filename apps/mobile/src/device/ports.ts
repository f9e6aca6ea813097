import type { Habits } from "@shiftpoints/i18n";
import type { Exclusive, KeyValueStorage } from "@shiftpoints/pending-actions";
import type { AxiosRequestConfig } from "axios";

import type { Jpeg } from "./jpeg";

/** Holds one secret. Reading may throw, as while the phone is locked. */
export type TokenStore = {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
};

/** The photos that wait on the phone, by id. A missing file gives undefined, and a failure throws. */
export type PhotoFiles = {
  write(id: string, jpeg: Jpeg): Promise<void>;
  read(id: string): Promise<Jpeg | undefined>;
  /** Where an image can load it from. */
  addressOf(id: string): Promise<string | undefined>;
  remove(id: string): Promise<void>;
};

/** All that the app's core needs from the device, so that it also runs under test. */
export type Ports = {
  /** The server's address as built into the app, or null if the user is to be asked. */
  baseUrl: string | null;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  photoFiles: PhotoFiles;
  exclusive: Exclusive;
  deviceNow: () => number;
  /** The phone's languages, the preferred one first, as tags such as "es-MX". */
  languageTags: () => string[];
  /** The region and the clock that the phone is set to. */
  phoneFormats: () => Habits;
  newId: () => string;
  /** Absent where nothing is drawn. */
  afterPaint?: () => Promise<void>;
  adapter?: AxiosRequestConfig["adapter"];
};

/** Calls `listener` on some event, until the result is called. */
export type Subscribe = (listener: () => void) => () => void;

/** Whether the app is to hear of changes just now, and how. */
export type Attention = {
  isInView: () => boolean;
  /** Whether it can spare a connection for a request that waits. */
  mayWait: () => boolean;
  /** Either of those may have changed, or the network, which leaves a waiting request dead. */
  onChange: Subscribe;
};
