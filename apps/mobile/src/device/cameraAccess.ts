import { requestCameraPermissionsAsync } from "expo-image-picker";

export const mayUseCamera = async (): Promise<boolean> =>
  (await requestCameraPermissionsAsync()).granted;
