import { getPendingResultAsync } from "expo-image-picker";

/** Android may end the app while the camera or the gallery is open. Gives that picture's URI, once. */
export async function takeInterruptedPick(): Promise<string | undefined> {
  const result = await getPendingResultAsync().catch(() => null);
  return result && "assets" in result ? result.assets?.[0]?.uri : undefined;
}
