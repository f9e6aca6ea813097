import Camera from "@lucide/icons/icons/camera";
import Images from "@lucide/icons/icons/images";
import type { User } from "@shiftpoints/contract";
import { Image } from "react-native";

import { useAtWork } from "../../hooks/SessionContext";
import { useOwnPhoto } from "../../hooks/usePhoto";
import { initialsOf } from "../../strings/initials";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Card } from "../common/layout/Card";
import { PermissionBanner } from "../common/permission/PermissionBanner";
import { Heading, Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";
import { usePhotoChange } from "./usePhotoChange";

const SOURCES = [
  { source: "camera", glyph: Camera },
  { source: "gallery", glyph: Images },
] as const;

const PORTRAIT = { width: 80, height: 80 };
const INITIALS = { fontSize: 28, lineHeight: 36 };

function Portrait({ user }: { user: User }) {
  const t = useT();
  const uri = useOwnPhoto(user.photoUrl);
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-full border border-line bg-accent-tint"
      style={PORTRAIT}
    >
      {uri ? (
        <Image
          accessible
          accessibilityLabel={t("profile.photoOf", { name: user.displayName })}
          source={{ uri }}
          style={PORTRAIT}
        />
      ) : (
        <Text aria-hidden variant="title" tone="accent" allowFontScaling={false} style={INITIALS}>
          {initialsOf(user.displayName)}
        </Text>
      )}
    </View>
  );
}

export function IdentityCard({ user }: { user: User }) {
  const t = useT();
  const { company } = useAtWork();
  const isStacked = useLargeText();
  const photo = usePhotoChange();
  return (
    <Card className="gap-3">
      <View className={isStacked ? "flex-col gap-2" : "flex-row items-center gap-4"}>
        <Portrait user={user} />
        <View className="shrink">
          <Heading variant="title">{user.displayName}</Heading>
          <Text tone="muted">{company.name}</Text>
        </View>
      </View>
      <View className="-mx-2 -mb-2 flex-row flex-wrap gap-x-1">
        {SOURCES.map(({ source, glyph }) => (
          <Button
            key={source}
            kind="quiet"
            glyph={glyph}
            label={t(`profile.source.${source}`)}
            isBusy={photo.savingFrom === source}
            isDisabled={photo.isBusy}
            onPress={() => photo.change(source)}
            className="max-w-full"
          />
        ))}
      </View>
      {photo.denial ? <PermissionBanner message={photo.denial} /> : null}
      <Banner message={photo.pickError} />
      <Banner message={photo.unsent?.error}>
        <Button kind="secondary" label={t("common.retry")} onPress={photo.unsent?.retry} />
      </Banner>
    </Card>
  );
}
