import { XLSX } from "@shiftpoints/contract";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { downloadTo } from "./downloadTo";
import type { Ports } from "./ports";

const AS_CSV = { mimeType: "text/csv", UTI: "public.comma-separated-values-text" };
const AS_XLSX = { mimeType: XLSX, UTI: "org.openxmlformats.spreadsheetml.sheet" };
const AS_HTML = { mimeType: "text/html", UTI: "public.html" };

/** Its bytes are read only when asked for, so that too large a file never is. */
export type PickedFile = { name: string; size: number; read: () => Promise<ArrayBuffer> };

export async function pickFile(): Promise<PickedFile | undefined> {
  const [picked] = (await getDocumentAsync()).assets ?? [];
  if (!picked) return undefined;
  const file = new File(picked.uri);
  return { name: picked.name, size: file.size, read: () => file.arrayBuffer() };
}

/** Hands a CSV file to the share sheet. */
export async function shareCsv(name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, name);
  await file.write(content);
  await shareAsync(file.uri, AS_CSV);
}

/** Asks the server for a file, through `adapter` if one is given. */
export type FetchFile = (adapter?: Ports["adapter"]) => Promise<Uint8Array<ArrayBuffer>>;

/** Saves a file from the server, which may be too large for the app's memory. */
export async function saveFetchedFile(name: string, fetchFile: FetchFile) {
  const file = new File(Paths.cache, name);
  try {
    await fetchFile(downloadTo(file));
  } catch (failure) {
    if (file.exists) await file.delete();
    throw failure;
  }
  return file;
}

export function shareFile({ uri }: File) {
  if (uri.endsWith(".html")) return shareAsync(uri, AS_HTML);
  return shareAsync(uri, uri.endsWith(".xlsx") ? AS_XLSX : AS_CSV);
}

export const shareFetchedFile = async (name: string, fetchFile: FetchFile) =>
  shareFile(await saveFetchedFile(name, fetchFile));
