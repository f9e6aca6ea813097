import { initialsOf } from "../../../strings/initials";
import { Text } from "../text/Text";

export type InitialsProps = { name: string; fontSize: number };

export function Initials({ name, fontSize }: InitialsProps) {
  return (
    <Text
      variant="tag"
      tone="accent"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.5 }}
    >
      {initialsOf(name)}
    </Text>
  );
}
