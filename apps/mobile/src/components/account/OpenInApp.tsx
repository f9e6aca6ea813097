import { openInInstalledApp } from "../../device/installedApp";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { Text } from "../common/text/Text";

/** In a phone's browser: the way to the same one of `PAGES` in the installed app. */
export function OpenInApp({ page }: { page: string }) {
  const t = useT();
  if (!openInInstalledApp) return null;
  return (
    <View className="gap-1">
      <Button
        kind="secondary"
        label={t("server.link.openInApp")}
        onPress={() => openInInstalledApp?.(page)}
      />
      <Text variant="small" tone="muted" className="text-center">
        {t("server.link.withoutApp")}
      </Text>
    </View>
  );
}
