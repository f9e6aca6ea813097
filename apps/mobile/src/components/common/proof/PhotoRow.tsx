import ChevronLeft from "@lucide/icons/icons/chevron-left";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { t } from "../../../strings/i18n";
import { useT } from "../../../strings/useT";
import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { Button, IconButton } from "../control/Button";
import { OnceInView } from "../layout/OnceInView";
import { Sheet } from "../sheet/Sheet";
import { Text } from "../text/Text";
import { TaskPhoto } from "./TaskPhoto";

/** `key` tells apart two steps that were answered with one photo. */
type Photo = { key: string; id: string; label: string };

/** A problem's photos have no names of their own. */
export const numberedPhotos = (ids: readonly string[]): Photo[] =>
  ids.map((id, place) => ({ key: id, id, label: t("problem.photo", { number: place + 1 }) }));

/** The rest is for the sheet's title and buttons. */
const SHARE_OF_HEIGHT = 0.7;

function LargePhoto(props: { photos: Photo[]; first: number; onClose: () => void }) {
  const t = useT();
  const { photos, first, onClose } = props;
  const [place, setPlace] = useState(first);
  const maxWidth = useWindowDimensions().height * SHARE_OF_HEIGHT;
  const photo = photos[place];
  if (!photo) return null;

  const hasOthers = photos.length > 1;
  const move = (by: number) => setPlace((place + by + photos.length) % photos.length);
  const buttons = (
    <View className="flex-row items-center gap-2">
      {hasOthers && (
        <IconButton glyph={ChevronLeft} name={t("proof.previousPhoto")} onPress={() => move(-1)} />
      )}
      <Button kind="secondary" label={t("common.done")} onPress={onClose} className="flex-1" />
      {hasOthers && (
        <IconButton glyph={ChevronRight} name={t("proof.nextPhoto")} onPress={() => move(1)} />
      )}
    </View>
  );
  return (
    <Sheet title={photo.label} onClose={onClose} footer={buttons}>
      <View className="w-full self-center" style={{ maxWidth }}>
        <TaskPhoto id={photo.id} label={photo.label} size="large" />
      </View>
    </Sheet>
  );
}

/** Small pictures side by side. Each opens large. */
export function PhotoRow({ photos, hasCaptions }: { photos: Photo[]; hasCaptions?: boolean }) {
  const t = useT();
  const [opened, setOpened] = useState<number>();
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map(({ key, id, label }, place) => (
        <View key={key} className="relative max-w-full gap-0.5">
          <OnceInView className="h-24 w-24 rounded-xl bg-ground">
            <TaskPhoto id={id} label={label} />
          </OnceInView>
          {hasCaptions && (
            <Text variant="caption" tone="muted" numberOfLines={2} className="w-24">
              {label}
            </Text>
          )}
          {/* Over the picture and not around it, so that "Still to come" is read out too. */}
          <Pressable
            role="button"
            aria-label={t("proof.enlarge", { label })}
            onPress={() => setOpened(place)}
            className="absolute inset-0 rounded-xl active:bg-scrim"
          />
        </View>
      ))}
      {opened !== undefined && (
        <LargePhoto photos={photos} first={opened} onClose={() => setOpened(undefined)} />
      )}
    </View>
  );
}
