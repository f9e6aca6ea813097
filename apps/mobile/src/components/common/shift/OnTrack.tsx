import { useT } from "../../../strings/useT";
import { Text } from "../text/Text";

/** Stands by a rate that is down only because of open tasks that are not late yet. */
export const OnTrack = ({ toGo }: { toGo: number }) => {
  const t = useT();
  return (
    <Text variant="label" tone="success">
      {t("common.onTrack", { count: toGo })}
    </Text>
  );
};
