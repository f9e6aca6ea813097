/** A browser asks by itself, but a camera that the user has blocked for this site stays off. */
export async function mayUseCamera(): Promise<boolean> {
  try {
    return (await navigator.permissions.query({ name: "camera" })).state !== "denied";
  } catch {
    // Not every browser lets a page ask.
    return true;
  }
}
