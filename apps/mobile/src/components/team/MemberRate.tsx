import type { Rate } from "@shiftpoints/rules";

import { percent } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Ring } from "../common/control/Ring";
import { Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";

/** A member's completion rate in its ring. Large text would not fit, and stands alone. */
export function MemberRate({ rate }: { rate: Rate }) {
  useT();
  if (useLargeText()) return <Text variant="strong">{percent(rate)}</Text>;
  return (
    <Ring rate={rate} size={52}>
      <Text variant="tag">{percent(rate)}</Text>
    </Ring>
  );
}
