import { CARD_SHADOW } from "../../../theme/theme";
import { Pressable, type PressableProps } from "../base/Pressable";
import { View, type ViewProps } from "../base/View";

/** `isTinted` marks work that is waiting to be sent. */
type Tint = { isTinted?: boolean };

const cardClass = (isTinted = false) =>
  `rounded-card border ${isTinted ? "border-accent bg-accent-tint" : "border-line bg-surface"}`;

/** `isBare` leaves the padding to the content. */
export function Card({
  isTinted,
  isBare,
  className = "",
  ...props
}: ViewProps & Tint & { isBare?: boolean }) {
  const look = `${cardClass(isTinted)} ${isBare ? "" : "p-4"}`;
  return <View style={CARD_SHADOW} className={`${look} ${className}`} {...props} />;
}

export function PressableCard({
  isTinted,
  className = "",
  ...props
}: Partial<PressableProps> & Tint) {
  return (
    <Pressable
      role="button"
      style={CARD_SHADOW}
      className={`${cardClass(isTinted)} min-h-12 p-4 active:opacity-70 ${className}`}
      {...props}
    />
  );
}
