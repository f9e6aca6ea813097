import type { Board } from "@shiftpoints/contract";
import { dateAt } from "@shiftpoints/rules";
import { differenceBy } from "es-toolkit/array";

import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Text } from "../common/text/Text";

/** Names those who have just left, unless a card under Departures does. */
export function RecentlyLeft({ board: { recentlyLeft = [], departures } }: { board: Board }) {
  const t = useT();
  const { zone } = useWorkspace();
  const today = useToday();
  const withoutCard = differenceBy(recentlyLeft, departures, ({ userId }) => userId);
  return withoutCard.map(({ userId, displayName: name, at }) => (
    <Text key={userId} tone="muted" className="text-center">
      {t("people.departure.left", { name, date: shortDate(dateAt(Date.parse(at), zone), today) })}
    </Text>
  ));
}
