import { t } from "../../../strings/i18n";
import { View } from "../base/View";

/** Stands in for content only while there is nothing else to show. */
export function Skeleton() {
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} className="gap-3">
      <View className="h-24 rounded-card bg-line" />
      <View className="h-20 rounded-card bg-line opacity-70" />
      <View className="h-20 rounded-card bg-line opacity-40" />
    </View>
  );
}
