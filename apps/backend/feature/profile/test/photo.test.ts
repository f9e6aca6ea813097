import { LIMITS } from "@shiftpoints/contract";
import sharp from "sharp";
import { beforeEach, expect, test } from "vitest";

import { picture } from "../../../test/routeTable";
import { suiteBackend } from "../../../test/suiteBackend";
import type { Person } from "../../../test/testBackend";

const api = await suiteBackend();
let ana: Person;

beforeEach(async () => {
  ana = await api.signUp();
});

const upload = (bytes) => api.call(ana, "PUT /me/photo", bytes, { "content-type": "image/jpeg" });

async function roundTrip(image) {
  const { photoUrl } = (await upload(await image.toBuffer())).body;
  const { headers, body } = await api.call(ana, `GET ${photoUrl}`);
  expect(headers.get("content-type")).toBe("image/jpeg");
  return sharp(body);
}

async function isBrightAt(image, left: number, top: number) {
  const [red] = await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return red > 200;
}

test.each([
  ["tall", picture(300, 900).jpeg()],
  ["wide", picture(1600, 400).jpeg()],
  ["PNG", picture(100, 100).png()],
  ["WebP", picture(100, 100).webp()],
])("a %s picture becomes a square JPEG of 512 px", async (_, image) => {
  const stored = await (await roundTrip(image)).metadata();

  expect(stored).toMatchObject({ format: "jpeg", width: 512, height: 512 });
});

test("a rotated picture is turned upright, and its location is dropped", async () => {
  const leftHalfWhite = picture(50, 100, "white").extend({ right: 50, background: "black" });
  const sideways = leftHalfWhite
    .jpeg()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "38/1 43/1 0/1" } });
  expect((await sharp(await sideways.toBuffer()).metadata()).exif).toBeDefined();

  const stored = await roundTrip(sideways);

  expect((await stored.metadata()).exif).toBeUndefined();
  expect([await isBrightAt(stored, 450, 50), await isBrightAt(stored, 50, 450)]).toEqual([
    true,
    false,
  ]);
});

test("a transparent background becomes white", async () => {
  const stored = await roundTrip(picture(64, 64, "black").ensureAlpha(0).png());

  expect(await isBrightAt(stored, 256, 256)).toBe(true);
});

test("each upload has a new address, and the old one is gone", async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const [first, second] = [(await upload(jpeg)).body, (await upload(jpeg)).body];

  expect((await api.ok(ana, "GET /me")).user.photoUrl).toBe(second.photoUrl);
  expect((await api.call(ana, `GET ${first.photoUrl}`)).status).toBe(404);
});

test("what is not a picture, has too many pixels or is too large is refused", async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const huge = await picture(4001, 4000).jpeg({ quality: 1 }).toBuffer();

  expect((await upload("plain text")).body.error.message).toContain("must be a JPEG");
  expect((await upload(svg)).body.error.message).toContain("must be a JPEG");
  expect((await upload(huge)).body.error.message).toContain("16 megapixels");
  expect((await upload(Buffer.alloc(LIMITS.photoBytes + 1))).status).toBe(413);
  expect((await api.ok(ana, "GET /me")).user.photoUrl).toBeNull();
});
