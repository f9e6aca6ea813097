import { getDocumentAsync } from "expo-document-picker";

import type { FetchFile, PickedFile } from "./files";

export async function pickFile(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { name: file.name, size: file.size, read: () => file.arrayBuffer() };
}

/** A browser has no share sheet to rely on, and downloads the file. */
export async function shareCsv(name: string, content: string | Uint8Array<ArrayBuffer>) {
  const href = URL.createObjectURL(new Blob([content], { type: "text/csv" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const shareFetchedCsv = async (name: string, fetchFile: FetchFile) =>
  shareCsv(name, await fetchFile());
