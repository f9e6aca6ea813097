import { t } from "../../../strings/i18n";
import { Text } from "../text/Text";

/** Stands by a rate that is down only because of open tasks that are not late yet. */
export const OnTrack = ({ toGo }: { toGo: number }) => (
  <Text variant="label" tone="success">
    {t("common.onTrack", { count: toGo })}
  </Text>
);
