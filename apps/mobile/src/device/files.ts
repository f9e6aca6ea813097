import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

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
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
