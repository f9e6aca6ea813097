import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { rmSync } from "node:fs";
import { request } from "node:http";
import { Socket } from "node:net";
import { setTimeout } from "node:timers/promises";

import { LIMITS } from "@shiftpoints/contract";
import fc from "fast-check";
import sharp from "sharp";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";

import { picture } from "../../../test/routeTable";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createTestBackend, type Manager, type Person, START } from "../../../test/testBackend";
import { filesIn, filesOf, JPEG, workWithPhoto } from "./photoKit";

const api = await suiteBackend();
const { folder, quotaBytes } = api.photos;
let maria: Manager;
let ana: Person;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
  api.photos.quotaBytes = quotaBytes;
  rmSync(folder, { recursive: true, force: true });
});

const send = async (person, bytes = JPEG, id = randomUUID()) =>
  outcome(await api.call(person, `PUT /task-photos/${id}`, bytes));
const room = async () => (await api.ok(maria, "GET /team")).photos;

async function roundTrip(image) {
  const id = randomUUID();
  expect(await send(ana, await image.toBuffer(), id)).toBe("204");
  const read = (query) => api.ok(ana, `GET /task-photos/${id}${query}`);
  return { full: await read(""), small: await read("?size=small") };
}

async function sizeOf(jpeg) {
  const { format, width, height } = await sharp(jpeg).metadata();
  expect(format).toBe("jpeg");
  return [width, height];
}

test("a picture of any shape and format is shrunk to fit, and never cropped or enlarged", async () => {
  const sides = fc.tuple(fc.integer({ min: 200, max: 2600 }), fc.integer({ min: 20, max: 200 }));
  for (const [at, shape] of fc.sample(sides, { seed: 3, numRuns: 8, unbiased: true }).entries()) {
    const [width, height] = at < 4 ? shape : shape.toReversed();
    const kind = ["jpeg", "png", "webp", "gif"][at % 4];
    const { full, small } = await roundTrip(picture(width, height).toFormat(kind));
    for (const [jpeg, most] of [
      [full, 1600],
      [small, 320],
    ]) {
      const scale = Math.min(1, most / Math.max(width, height));
      const size = await sizeOf(jpeg);
      expect(Math.max(...size)).toBe(Math.min(most, Math.max(width, height)));
      expect(Math.abs(size[0] - width * scale) + Math.abs(size[1] - height * scale)).toBeLessThan(
        2,
      );
    }
  }
});

test("pure noise is stored in 500 KB", async () => {
  const pixels = randomBytes(1600 * 1600 * 3).map((value) => (value & 1) * 255);
  const noise = sharp(pixels, { raw: { width: 1600, height: 1600, channels: 3 } });

  const { full } = await roundTrip(noise.png({ compressionLevel: 1 }));

  expect(full.length).toBeGreaterThan(100_000);
  expect(full.length).toBeLessThanOrEqual(500_000);
  await sharp(full).raw().toBuffer();
});

test("a sideways photo is turned upright, and keeps no metadata", async () => {
  const sideways = picture(100, 100, "white")
    .extend({ right: 100, background: "black" })
    .jpeg()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "38/1 43/1 0/1" } });

  for (const jpeg of Object.values(await roundTrip(sideways))) {
    const { exif, icc, xmp, width, height } = await sharp(jpeg).metadata();
    expect({ exif, icc, xmp, width, height }).toEqual({ width: 100, height: 200 });
    const pixels = await sharp(jpeg).raw().toBuffer();
    expect([pixels[99 * 3] > 200, pixels.at(-300) > 200]).toEqual([true, false]);
  }
});

test("the first photo under an id stays, and only its taker's browser may keep it", async () => {
  const id = randomUUID();
  await send(ana, JPEG, id);
  const first = await api.call(ana, `GET /task-photos/${id}`);
  const used = await room();
  const other = await picture(64, 64, "red").jpeg().toBuffer();

  expect(await send(ana, other, id.toUpperCase())).toBe("204");
  expect(await send(maria, other, id)).toBe("409 id_taken");

  expect(await api.ok(ana, `GET /task-photos/${id}`)).toEqual(first.body);
  expect(await room()).toEqual(used);
  expect(filesIn(folder)).toEqual(filesOf(id));
  expect(Object.fromEntries(first.headers)).toMatchObject({
    "content-type": "image/jpeg",
    "content-length": String(first.body.length),
    "cache-control": "private, max-age=86400, immutable",
    vary: "authorization",
  });
});

test("two processes that get one id at once store one photo, and count it once", async () => {
  const twin = await createTestBackend({ database: api.database, photos: api.photos });
  const tall = await picture(480, 640).jpeg().toBuffer();
  let bytes = 0;
  const ids = Array.from({ length: 6 }, () => randomUUID());
  for (const id of ids) {
    const path = `/task-photos/${id}`;
    await Promise.all([api.ok(ana, `PUT ${path}`, JPEG), twin.ok(ana, `PUT ${path}`, tall)]);
    const [full, small] = [
      await twin.ok(ana, `GET ${path}`),
      await api.ok(ana, `GET ${path}?size=small`),
    ];
    expect((await sizeOf(small)).map((side) => side * 2)).toEqual(await sizeOf(full));
    bytes += full.length + small.length;
  }

  expect(filesIn(folder)).toEqual(filesOf(...ids));
  expect((await room()).usedBytes).toBe(bytes);
});

test("what is no picture, or is too large, is refused and leaves nothing", async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const huge = await picture(4001, 4000).jpeg({ quality: 1 }).toBuffer();
  const before = await api.dump();

  for (const bytes of ["", svg, huge, JPEG.subarray(0, 900)]) {
    expect(await send(ana, bytes)).toBe("400 invalid_request");
  }
  expect(await send(ana, Buffer.alloc(LIMITS.sentTaskPhotoBytes + 1))).toBe("413 too_large");
  expect(await send(ana, JPEG, "..%2Fphoto")).toBe("400 invalid_request");

  expect(filesIn(folder)).toEqual([]);
  expect(await api.dump()).toEqual(before);
});

test("Team says nothing without photos, warns before the quota, and then photos are refused", async () => {
  expect(await room()).toBeUndefined();
  const id = randomUUID();
  await send(ana, JPEG, id);
  const { usedBytes: each, ...rest } = await room();
  expect(rest).toEqual({ quotaBytes: 5e9, warning: null });

  api.photos.quotaBytes = each * 5;
  const warnings = [];
  for (let count = 2; count <= 5; count++) {
    await send(ana);
    warnings.push((await room()).warning);
  }
  expect(warnings).toEqual([null, null, "nearly_full", "full"]);
  expect(await send(ana)).toBe("507 photo_quota_full");
  expect(await send(ana, JPEG, id)).toBe("204");
  expect(await send(await api.createCompany())).toBe("204");

  api.photos.quotaBytes = each * 6;
  expect((await Promise.all([send(ana), send(maria)])).sort()).toEqual([
    "204",
    "507 photo_quota_full",
  ]);
});

test("photos that no work names are bounded, and never keep out those of real work", async () => {
  await api.rows(`insert into task_photos (id, company_id, taker_id, created_at, stored_at)
    select gen_random_uuid(), '${maria.company.id}', '${ana.userId}', '${START}', '${START}'
    from generate_series(2, ${LIMITS.unusedPhotosPerUser})`);

  expect([await send(ana), await send(ana)]).toEqual(["204", "429 too_many_tries"]);
  await workWithPhoto(api, maria, ana);
});

test("one sender's flood is told to wait, and another company's photo goes before most of it", async () => {
  const other = await api.createCompany();
  let stored = 0;
  const flood = Array.from({ length: 40 }, async () => {
    const answer = await api.call(ana, `PUT /task-photos/${randomUUID()}`, JPEG);
    if (answer.status === 204) stored += 1;
    return `${answer.status} ${answer.headers.get("retry-after")}`;
  });

  expect(await send(other)).toBe("204");
  expect(stored).toBeLessThan(15);
  expect(new Set(await Promise.all(flood))).toEqual(new Set(["204 null", "429 5"]));
});

/** Sends half of a photo over a real connection. */
function beginSending(url, person) {
  const headers = { authorization: `Bearer ${person.token}`, "content-length": JPEG.length };
  const sending = request(`${url}/task-photos/${randomUUID()}`, { method: "PUT", headers });
  sending.write(JPEG.subarray(0, 1000));
  const status = once(sending, "response").then(([answer]) => answer.resume().statusCode, String);
  return {
    status,
    finish: () => sending.end(JPEG.subarray(1000)),
    breakOff: () => sending.destroy(),
  };
}

test("a slow photo leaves nothing if it breaks off or outlasts a removal, and is refused only at its end", async () => {
  const url = await api.listen();
  const untilFiles = (count) =>
    expect.poll(() => filesIn(folder), { timeout: 20_000 }).toHaveLength(count);

  const broken = beginSending(url, ana);
  await untilFiles(1);
  broken.breakOff();
  await untilFiles(0);

  const outlasting = beginSending(url, ana);
  await untilFiles(1);
  await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });
  outlasting.finish();
  expect(await outlasting.status).toBe(403);

  const refused = beginSending(url, ana);
  expect(await Promise.race([refused.status, setTimeout(150, "unanswered")])).toBe("unanswered");
  refused.finish();
  expect(await refused.status).toBe(403);
  expect([filesIn(folder), api.logs]).toEqual([[], []]);
});

test("a photo whose sender lost her signal is dropped, and lets her next one in", async () => {
  const url = await api.listen();
  const limitSilence = Socket.prototype.setTimeout;
  const sooner = vi.spyOn(Socket.prototype, "setTimeout").mockImplementation(function (ms) {
    return limitSilence.call(this, ms === 30_000 ? 1000 : ms);
  });
  onTestFinished(() => sooner.mockRestore());

  const silent = beginSending(url, ana);
  await vi.waitFor(() => expect(sooner).toHaveBeenCalledWith(30_000), { timeout: 20_000 });

  expect(await send(ana)).toBe("204");
  expect(await silent.status).toBe("Error: socket hang up");
  expect([filesIn(folder).length, api.logs]).toEqual([2, []]);
});
