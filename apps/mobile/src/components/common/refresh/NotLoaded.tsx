import CircleAlert from "@lucide/icons/icons/circle-exclamation-point";
import CloudOff from "@lucide/icons/icons/cloud-off";

import { causeOf, isOfflineError } from "../../../data/http/apiError";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Button } from "../control/Button";
import { EmptyState } from "../control/EmptyState";

/** Stands in for content only while there is nothing else to show. */
function Skeleton() {
  const t = useT();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} className="gap-3">
      <View className="h-24 rounded-card bg-line" />
      <View className="h-20 rounded-card bg-line opacity-70" />
      <View className="h-20 rounded-card bg-line opacity-40" />
    </View>
  );
}

type Props = { error: unknown; notDownloaded?: string; onRetry: () => void };

/** What stands where there is no data: a skeleton while it is fetched, then why there is none. */
export function NotLoaded({ error, notDownloaded, onRetry }: Props) {
  const t = useT();
  if (!error) return <Skeleton />;
  const isOffline = isOfflineError(error);
  return (
    <EmptyState
      glyph={isOffline ? CloudOff : CircleAlert}
      title={t(isOffline ? "refresh.offline" : "refresh.notLoaded")}
      hint={`${notDownloaded ?? t("refresh.notDownloaded")} ${causeOf(error)}`}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
