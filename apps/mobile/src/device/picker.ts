import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";

import { mayUseCamera } from "./cameraAccess";

export type PhotoSource = "camera" | "gallery";
export type NotPicked = { outcome: "denied" | "cancelled" };

/** Lets the user take or choose a picture. Rejects if there is no camera. */
export async function openPicker(
  source: PhotoSource,
  options: ImagePickerOptions,
): Promise<{ outcome: "picked"; uri: string } | NotPicked> {
  // The gallery needs no permission: the system's picker hands over only the picture chosen.
  if (source === "camera" && !(await mayUseCamera())) return { outcome: "denied" };
  const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const result = await launch(options).catch((error) => {
    // Up to Android 9 the camera also asks, by itself, for leave to store its picture.
    if (error?.code !== "ERR_USER_REJECTED_PERMISSIONS") throw error;
  });
  if (!result) return { outcome: "denied" };
  const picture = result.assets?.[0];
  return picture ? { outcome: "picked", uri: picture.uri } : { outcome: "cancelled" };
}
