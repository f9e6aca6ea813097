import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

import type { PhotoSource } from "./photo";

export async function mayUse(source: PhotoSource): Promise<boolean> {
  const ask =
    source === "camera" ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync;
  return (await ask()).granted;
}
