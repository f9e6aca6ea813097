import { Image, View } from "react-native";

import { useColleaguePhoto } from "../../hooks/usePhoto";
import { initialsOf } from "../../strings/initials";
import { Text } from "./Text";

type Props = { person: { displayName: string; photoUrl?: string | null }; size?: number };

/** A member's photo or initials. It stands beside the name, so screen readers pass over it. */
export function Face({ person, size = 40 }: Props) {
  const uri = useColleaguePhoto(person.photoUrl ?? null);
  const box = { width: size, height: size };
  return (
    <View
      aria-hidden
      testID="face"
      className="items-center justify-center overflow-hidden rounded-full bg-accent-tint"
      style={box}
    >
      {uri ? (
        <Image source={{ uri }} style={box} />
      ) : (
        <Text
          variant="tag"
          tone="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {initialsOf(person.displayName)}
        </Text>
      )}
    </View>
  );
}
