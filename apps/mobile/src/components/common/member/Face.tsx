import { Image } from "react-native";

import { useColleaguePhoto } from "../../../hooks/usePhoto";
import { View } from "../base/View";
import { Initials } from "./Initials";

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
        <Initials name={person.displayName} fontSize={size * 0.38} />
      )}
    </View>
  );
}
