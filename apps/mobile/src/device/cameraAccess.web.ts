/** Asked for ahead, since Safari opens its camera only within the tap. Its state stays current. */
let permission: PermissionStatus | undefined;

async function watchPermission() {
  try {
    permission = await navigator.permissions.query({ name: "camera" });
  } catch {
    // Not every browser lets a page ask.
  }
}
watchPermission();

/** A browser asks by itself, but a camera that the user has blocked for this site stays off. */
export const mayUseCamera = async (): Promise<boolean> => permission?.state !== "denied";
