import { LIMITS } from "@shiftpoints/contract";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { CameraType } from "expo-image-picker";

import { fromBase64, type Jpeg } from "./jpeg";
import { discardPicture } from "./photoFiles";
import { type NotPicked, openPicker } from "./picker";

export type Taken = { outcome: "taken"; jpeg: Jpeg } | NotPicked;

type Encoding = { side: number; quality: number };

/** Tried in turn. The first suits most pictures, and with the last even pure noise is small enough. */
const ENCODINGS: Encoding[] = [
  { side: LIMITS.taskPhotoSide, quality: 0.7 },
  { side: LIMITS.taskPhotoSide, quality: 0.5 },
  { side: 1200, quality: 0.5 },
  { side: 800, quality: 0.4 },
];

/** Only the pixels are saved again, so the place, the time and the camera's name are left behind. */
async function encode(uri: string, { side, quality }: Encoding): Promise<Jpeg> {
  // Scaled down as it is decoded: a cheap phone has no memory for all of its camera's pixels.
  const context = ImageManipulator.manipulate(uri, { maxWidth: side, maxHeight: side });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true });
  for (const held of [image, context]) held.release();
  discardPicture(saved.uri);
  if (!saved.base64) throw new Error("The picture was saved without its bytes");
  return fromBase64(saved.base64);
}

/** Makes a task's or a problem's photo of the camera's picture, which it uses up. */
export async function taskPhotoFrom(uri: string): Promise<Taken> {
  try {
    for (const encoding of ENCODINGS) {
      const jpeg = await encode(uri, encoding);
      if (jpeg.length <= LIMITS.taskPhotoBytes) return { outcome: "taken", jpeg };
    }
    throw new Error("The picture could not be made small enough");
  } finally {
    discardPicture(uri);
  }
}

/** Rejects if there is no camera, or what it gives is not a picture. */
export async function takeTaskPhoto(): Promise<Taken> {
  const picked = await openPicker("camera", { mediaTypes: "images", cameraType: CameraType.back });
  return picked.outcome === "picked" ? taskPhotoFrom(picked.uri) : picked;
}
