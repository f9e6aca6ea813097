import type { Workspace } from "../../data/session/workspace";
import { countOldPhotos } from "../../data/writes/company";
import { teamResource } from "../../data/writes/team";
import { useResource } from "../../hooks/useResource";
import { fileSize } from "../../strings/fileSize";
import { figure } from "../../strings/format";
import { t } from "../../strings/i18n";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { ChoiceChips } from "../common/form/ChoiceChips";
import { confirm } from "../common/sheet/ConfirmSheet";
import { Text } from "../common/text/Text";

/** Null is for good. */
type KeepDays = number | null;

const USUAL_DAYS = [30, 90, 365, 730];

const timeOf = (days: number) =>
  days % 365 === 0
    ? t("photoRoom.years", { count: days / 365 })
    : t("photoRoom.days", { days: figure(days) });

/** Asks before a new time is saved, saying what it will delete. */
export async function confirmKeepDays(workspace: Workspace, saved: KeepDays, chosen: KeepDays) {
  if (chosen === null || chosen === saved) return true;
  const { photos: count, bytes } = await countOldPhotos(workspace, chosen);
  return confirm({
    title: t("photoRoom.question", { time: timeOf(chosen) }),
    message:
      count === 0
        ? t("photoRoom.noneYet")
        : t("photoRoom.tonight", { count, size: fileSize(bytes) }),
  });
}

type Props = { saved: KeepDays; value: KeepDays; onChange: (days: KeepDays) => void };

/** Draws nothing for a company that has never had a photo. */
export function KeepPhotosField({ saved, value, onChange }: Props) {
  useT();
  const photos = useResource(teamResource).data?.photos;
  if (!photos) return null;

  // A program can have saved any number of days.
  const offered = [...new Set(USUAL_DAYS.concat(saved ?? []))].sort((a, b) => a - b);
  const choices = [
    ...offered.map((days) => ({ value: String(days), label: timeOf(days) })),
    { value: "", label: t("photoRoom.always") },
  ];
  return (
    <View className="gap-2">
      <ChoiceChips
        label={t("photoRoom.keepFor")}
        choices={choices}
        value={String(value ?? "")}
        onChange={(days) => onChange(days ? Number(days) : null)}
      />
      <Text variant="small" tone="muted">
        {value === null
          ? t("photoRoom.deletesNone")
          : t("photoRoom.deletesOlder", { time: timeOf(value) })}
      </Text>
      <Text variant="small" tone="muted">
        {t("photoRoom.used", {
          used: fileSize(photos.usedBytes),
          quota: fileSize(photos.quotaBytes),
        })}
      </Text>
    </View>
  );
}
