import { Image } from "react-native";

import { teamResource } from "../../../data/writes/team";
import { useColleaguePhoto } from "../../../hooks/usePhoto";
import { useResource } from "../../../hooks/useResource";
import { View } from "../base/View";
import type { Option } from "../form/searchOptions";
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

export function MemberFace({ userId, size }: { userId: string; size?: number }) {
  const member = useResource(teamResource).data?.members.find((each) => each.userId === userId);
  return member ? <Face person={member} size={size} /> : null;
}

/** For a picker whose options are members. */
export const faceOfOption = ({ value }: Option) => <MemberFace userId={value} />;
