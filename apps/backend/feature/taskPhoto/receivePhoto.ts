import { readFile } from "node:fs/promises";

import { type CompanyId, LIMITS } from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import { memberships, taskPhotos } from "@shiftpoints/infra/schema";
import { DAY_MS, toInstant } from "@shiftpoints/rules";
import { and, eq, isNull } from "drizzle-orm";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { flush, hasErrorCode } from "../../infra/files";
import {
  type Drafts,
  hasRoomForPhotos,
  keepDrafts,
  PHOTO_SIZES,
  withDrafts,
  writeDraft,
} from "../../infra/photos/photoFiles";
import { isMember } from "../../ledger/memberRepository";
import { ApiError, idTaken } from "../../lib/apiError";
import { activeMember, type Callers, membershipEnded } from "../../lib/caller";
import { inDecodingTurn } from "../../lib/pictures";
import type { Services } from "../../lib/services";
import { createTurns } from "../../lib/turns";
import { lockCaller } from "../account/userRepository";
import { encodePhoto } from "./encodePhoto";
import {
  addToPhotoTotal,
  countPhotosSince,
  findTaskPhoto,
  isUnused,
  readPhotoTotal,
  type TaskPhoto,
} from "./taskPhotoRepository";

type Sender = Callers["memberOrFormer"];
type Arriving = Pick<TaskPhoto, "id" | "companyId" | "takerId">;

const quotaFull = () => new ApiError(507, "photo_quota_full", "refusal.photoQuotaFull");

/** A photo is written once, and one that was removed does not come back. */
const isAwaited = ({ storedAt, removedAt }: Pick<TaskPhoto, "storedAt" | "removedAt">) =>
  !storedAt && !removedAt;

/**
 * A photo waits on the disk, and is in memory only while it is decoded. One body of a sender is read
 * at a time, and one photo of a company waits for the decoder, so that companies alternate there.
 */
export function createPhotoReceiver({
  database: { db, transaction },
  clock,
  photos,
  logger,
}: Services) {
  const inSendersTurn = createTurns({
    mostInHandForOneKey: LIMITS.stepsPerTask,
    busy: "refusal.busyWithPhotos",
  });
  const inCompanysTurn = createTurns();

  function diskFull() {
    logger.error("The disk has no room for photos");
    return new ApiError(507, "disk_full", "refusal.diskFull");
  }

  /** Only a member can send a photo that no work names, and only so many. */
  async function checkMaySendUnused(tx: Queryable, { companyId, takerId }: Arriving) {
    const isActive = and(isMember(companyId, takerId), eq(memberships.active, true));
    if ((await tx.$count(memberships, isActive)) === 0) throw membershipEnded();

    const most = LIMITS.unusedPhotosPerUser;
    const since = clock() - LIMITS.unusedPhotoDays * DAY_MS;
    if ((await countPhotosSince(tx, takerId, since, isUnused)) < most) return;
    const message = phrase("refusal.tooManyUnusedPhotos", { most });
    throw new ApiError(429, "too_many_tries", message, { retryAfterSeconds: 3600 });
  }

  async function checkRoom(companyId: CompanyId) {
    if (((await readPhotoTotal(db, companyId)) ?? 0) >= photos.quotaBytes) throw quotaFull();
    if (!(await hasRoomForPhotos(photos.folder))) throw diskFull();
  }

  /** Writes the drafts of both sizes, and gives what they take. */
  async function encode({ companyId, takerId }: Arriving, drafts: Drafts) {
    const encoded = await inCompanysTurn(companyId, () =>
      inDecodingTurn(takerId, async () => encodePhoto(await readFile(drafts.sent))),
    );
    for (const size of PHOTO_SIZES) {
      await writeDraft(drafts[size], encoded[size]);
      await flush(drafts[size]);
    }
    return encoded.full.length + encoded.small.length;
  }

  /** Committed before the files are in place, so that a kill leaves no file that nothing counts. */
  async function reserveRoom(tx: Queryable, photo: Arriving, bytes: number) {
    await lockCaller(tx, photo.takerId);
    const known = await findTaskPhoto(tx, photo.id);
    if (!known?.subjectIds.length) await checkMaySendUnused(tx, photo);

    const hasId = eq(taskPhotos.id, photo.id);
    await tx
      .insert(taskPhotos)
      .values({ ...photo, createdAt: toInstant(clock()) })
      .onConflictDoNothing();
    const row = await tx.select().from(taskPhotos).where(hasId).for("no key update").then(onlyRow);
    if (row.takerId !== photo.takerId || row.companyId !== photo.companyId) throw idTaken();
    if (!isAwaited(row)) return;

    await tx.update(taskPhotos).set({ bytes }).where(hasId);
    // The photo that crosses the quota is still taken, so "full" is the same for every photo.
    const total = await addToPhotoTotal(tx, photo.companyId, bytes - row.bytes);
    if (total - bytes >= photos.quotaBytes) throw quotaFull();
  }

  /** Of two processes, the one that marks the row writes the files, and the other waits for it. */
  async function store(tx: Queryable, photo: Arriving, drafts: Drafts) {
    const marked = await tx
      .update(taskPhotos)
      .set({ storedAt: toInstant(clock()) })
      .where(
        and(eq(taskPhotos.id, photo.id), isNull(taskPhotos.storedAt), isNull(taskPhotos.removedAt)),
      )
      .returning({ id: taskPhotos.id });
    if (marked.length > 0) await keepDrafts(photos.folder, drafts, photo);
  }

  async function receive(sender: Sender, id: string, body: AsyncIterable<Uint8Array>) {
    const known = await findTaskPhoto(db, id);
    if (known && known.takerId !== sender.userId) throw idTaken();
    if (known && !isAwaited(known)) return;

    // Work that she did before she left, or moved to another company, still gets its photos.
    const companyId = known?.companyId ?? activeMember(sender).companyId;
    const photo = { id, companyId, takerId: sender.userId };
    // Both are asked again when it counts. Here they spare the decoder.
    if (!known?.subjectIds.length) await checkMaySendUnused(db, photo);
    await checkRoom(companyId);

    await withDrafts(photos.folder, async (drafts) => {
      await writeDraft(drafts.sent, body);
      const bytes = await encode(photo, drafts);
      await transaction((tx) => reserveRoom(tx, photo, bytes));
      await transaction((tx) => store(tx, photo, drafts));
    });
  }

  return (sender: Sender, id: string, body: AsyncIterable<Uint8Array>) =>
    inSendersTurn(sender.userId, () => receive(sender, id, body)).catch((error) => {
      throw hasErrorCode(error, "ENOSPC", "EDQUOT") ? diskFull() : error;
    });
}
