import type { PhotoSource } from "./photo";

/** Choosing a file needs no permission, but a camera that she has blocked for this site stays off. */
export async function mayUse(source: PhotoSource): Promise<boolean> {
  if (source === "gallery") return true;
  try {
    return (await navigator.permissions.query({ name: "camera" })).state !== "denied";
  } catch {
    // Not every browser lets a page ask.
    return true;
  }
}
