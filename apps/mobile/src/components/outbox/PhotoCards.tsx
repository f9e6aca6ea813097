import type { PendingAction } from "@shiftpoints/pending-actions";
import { sumBy } from "@shiftpoints/rules";
import { useStore } from "zustand";

import { describeNews, titleOf } from "../../data/queue/kinds";
import { useSignedIn, useWorkspace } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { todayFor, WorkCard } from "../common/task/WorkCard";
import { Text } from "../common/text/Text";
import { Tries } from "./WaitingCard";

type Props = { photos: PendingAction[] };

const MOST_TITLES = 4;

/** How many are of which work, in a few lines. */
function PhotoCounts({ photos }: Props) {
  const t = useT();
  const titles = photos.map(titleOf);
  const lines = [...new Set(titles)]
    .slice(0, MOST_TITLES)
    .map((title) => ({ title, count: titles.filter((each) => each === title).length }));
  const others = photos.length - sumBy(lines, ({ count }) => count);
  if (others > 0) lines.push({ title: t("unsent.otherPhotos"), count: others });
  return <Text variant="small">{lines.map((line) => t("unsent.photosOf", line)).join("\n")}</Text>;
}

function Progress({ photos }: Props) {
  const t = useT();
  const isSending = useStore(useWorkspace().isSendingPhoto);
  const [next] = photos
    .filter(({ lastError }) => lastError)
    .sort((a, b) => (a.nextTryAt ?? 0) - (b.nextTryAt ?? 0));
  if (!isSending) return next ? <Tries action={next} /> : null;
  return (
    <Text variant="label" tone="accent">
      {t("unsent.sendingPhotos")}
    </Text>
  );
}

/** One card for all the photos that wait. */
export function WaitingPhotos({ photos }: Props) {
  const t = useT();
  const { status } = useSignedIn();
  return (
    <WorkCard
      title={t("unsent.photos", { count: photos.length })}
      subtitle={t("unsent.photosGoLast")}
      note={null}
      isWaiting
    >
      <PhotoCounts photos={photos} />
      {status === "atWork" && <Progress photos={photos} />}
    </WorkCard>
  );
}

/** One card for all the photos that were refused or lost. */
export function RefusedPhotos({ photos }: Props) {
  const t = useT();
  const { queue } = useSignedIn().account;
  const count = photos.length;
  const causes = new Set(photos.map((photo) => describeNews(photo, todayFor(photo)).headline));

  async function dismiss() {
    for (const { id } of photos) await queue.remove(id);
  }

  return (
    <WorkCard
      title={t("unsent.photos", { count })}
      subtitle={t("unsent.photosRefused", { count })}
      note={null}
      onDismiss={dismiss}
      dismissWarning={t("unsent.dismissPhotos", { count })}
    >
      <PhotoCounts photos={photos} />
      <Text variant="label" tone="danger" className="mt-1">
        {[...causes].join(" ")}
      </Text>
    </WorkCard>
  );
}
