import { Pressable, type PressableProps, View, type ViewProps } from "react-native";

import { CARD_SHADOW } from "../../theme/theme";

/** `isTinted` marks work that is waiting to be sent. */
type Tint = { isTinted?: boolean };

const cardClass = (isTinted = false) =>
  `rounded-card border p-4 ${isTinted ? "border-accent bg-accent-tint" : "border-line bg-surface"}`;

export function Card({ isTinted, className = "", ...props }: ViewProps & Tint) {
  return <View style={CARD_SHADOW} className={`${cardClass(isTinted)} ${className}`} {...props} />;
}

export function PressableCard({ isTinted, className = "", ...props }: PressableProps & Tint) {
  return (
    <Pressable
      role="button"
      style={CARD_SHADOW}
      className={`${cardClass(isTinted)} min-h-12 active:opacity-70 ${className}`}
      {...props}
    />
  );
}
