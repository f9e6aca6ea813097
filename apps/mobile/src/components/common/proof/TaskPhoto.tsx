import type { PhotoSize } from "../../../data/browse/taskPhoto";
import { useTaskPhoto } from "../../../hooks/useTaskPhoto";
import { useT } from "../../../strings/useT";
import { Picture } from "../base/Picture";
import { View } from "../base/View";
import { Text } from "../text/Text";

const BOXES = { small: "h-24 w-24", large: "aspect-square w-full" };

type Props = { id: string; label: string; size?: PhotoSize };

/** A task's or a problem's photo, or why it is not there. */
export function TaskPhoto({ id, label, size = "small" }: Props) {
  const t = useT();
  const photo = useTaskPhoto(id, size);
  if (photo.state === "shown") {
    return (
      <View className={`${BOXES[size]} overflow-hidden rounded-xl bg-ground`}>
        <Picture uri={photo.uri} label={label} />
      </View>
    );
  }
  return (
    <View className="min-h-24 min-w-24 items-center justify-center self-start rounded-xl bg-ground p-2">
      <Text variant="small" tone="muted">
        {t(`photoState.${photo.state}`)}
      </Text>
    </View>
  );
}
