import { LIMITS } from "@shiftpoints/contract";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { CameraType, type ImagePickerOptions } from "expo-image-picker";
import { Platform } from "react-native";

import { type NotPicked, openPicker, type PhotoSource } from "./picker";

export type Picked = { outcome: "picked"; jpegBase64: string } | NotPicked;

const SIZE = { width: LIMITS.photoSide, height: LIMITS.photoSide };
// At this quality even pure noise takes under half of the 1 MB allowed.
const QUALITY = 0.85;
const PICKER: ImagePickerOptions = {
  mediaTypes: "images",
  allowsEditing: true,
  aspect: [1, 1],
  cameraType: CameraType.front,
};

function middleSquare({ width, height }: { width: number; height: number }) {
  const side = Math.min(width, height);
  const originX = Math.floor((width - side) / 2);
  return { originX, originY: Math.floor((height - side) / 2), width: side, height: side };
}

async function toSquareJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once it is upright: a picker may give the sides of a rotated picture swapped.
  const upright = await context.renderAsync();
  context.crop(middleSquare(upright)).resize(SIZE);
  // A canvas would turn what is transparent black.
  if (Platform.OS === "web") context.extent({ ...SIZE, backgroundColor: "white" });
  const square = await context.renderAsync();
  const saved = await square.saveAsync({
    format: SaveFormat.JPEG,
    compress: QUALITY,
    base64: true,
  });
  for (const held of [upright, square, context]) held.release();
  if (!saved.base64) throw new Error("The picture was saved without its bytes");
  return saved.base64;
}

/** Rejects if `uri` is not a picture. */
export async function photoFrom(uri: string): Promise<Picked> {
  return { outcome: "picked", jpegBase64: await toSquareJpeg(uri) };
}

/** Lets the user take or choose a picture. Rejects if there is no camera, or it is not a picture. */
export async function pickPhoto(source: PhotoSource): Promise<Picked> {
  const picked = await openPicker(source, PICKER);
  return picked.outcome === "picked" ? photoFrom(picked.uri) : picked;
}
