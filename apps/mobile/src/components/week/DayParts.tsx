import CloudOff from "@lucide/icons/icons/cloud-off";
import type { ShownDay } from "@shiftpoints/pending-actions";
import { withoutShared } from "@shiftpoints/rules";

import { percent } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { Ring } from "../common/control/Ring";
import { Text } from "../common/text/Text";

/** A ring for a day that counts, a dashed one for a planned day, a bare dash for one without tasks. */
export function DayRing({ day, size }: { day: ShownDay | undefined; size: number }) {
  useT();
  const rate = day?.completionRate ?? null;
  return (
    <Ring
      rate={rate}
      size={size}
      isPlanned={rate === null && withoutShared(day?.tasks ?? []).length > 0}
    >
      {day ? (
        <Text variant="tag" tone={rate === null ? "muted" : "ink"} className="tracking-tighter">
          {percent(rate)}
        </Text>
      ) : (
        <Icon glyph={CloudOff} size={size / 2.4} color="outline" />
      )}
    </Ring>
  );
}

/** The bonus that a day has earned, or how many tasks a day to come has. */
export function DayYield({ day }: { day: ShownDay | undefined }) {
  const t = useT();
  if (day?.bonusPoints) {
    return (
      <Text variant="tag" tone="success">
        {`+${day.bonusPoints}`}
      </Text>
    );
  }
  const count = withoutShared(day?.tasks ?? []).length;
  if (count === 0 || day?.counted) return null;
  return (
    <Text variant="caption" tone="muted" className="text-center tracking-tighter">
      {t("common.tasks", { count })}
    </Text>
  );
}
