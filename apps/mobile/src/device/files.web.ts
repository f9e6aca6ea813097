import { XLSX } from "@shiftpoints/contract";
import { getDocumentAsync } from "expo-document-picker";

import type { FetchFile, PickedFile } from "./files";

export async function pickFile(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { name: file.name, size: file.size, read: () => file.arrayBuffer() };
}

function typeOf(name: string) {
  if (name.endsWith(".html")) return "text/html";
  return name.endsWith(".xlsx") ? XLSX : "text/csv";
}

/** A browser has no share sheet to rely on, and downloads the file. */
function download(name: string, content: string | Uint8Array<ArrayBuffer>) {
  const href = URL.createObjectURL(new Blob([content], { type: typeOf(name) }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const shareCsv = async (name: string, content: string) => download(name, content);

export const shareFetchedFile = async (name: string, fetchFile: FetchFile) =>
  download(name, await fetchFile());
