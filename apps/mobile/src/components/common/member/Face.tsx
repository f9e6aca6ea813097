import type { ReactNode } from "react";
import { Image } from "react-native";

import { teamResource } from "../../../data/writes/team";
import { useColleaguePhoto } from "../../../hooks/usePhoto";
import { useResource } from "../../../hooks/useResource";
import { View } from "../base/View";
import type { Option } from "../form/searchOptions";
import { Initials } from "./Initials";

type Props = { person: { displayName: string; photoUrl?: string | null }; size?: number };

/** Shows its children until the photo is there. */
function Photo({ url, size, children }: { url: string; size: number; children: ReactNode }) {
  const uri = useColleaguePhoto(url);
  return uri ? <Image source={{ uri }} style={{ width: size, height: size }} /> : children;
}

/** A member's photo or initials. It stands beside the name, so screen readers pass over it. */
export function Face({ person, size = 40 }: Props) {
  const initials = <Initials name={person.displayName} fontSize={size * 0.38} />;
  return (
    <View
      aria-hidden
      testID="face"
      className="items-center justify-center overflow-hidden rounded-full bg-accent-tint"
      style={{ width: size, height: size }}
    >
      {person.photoUrl ? (
        <Photo url={person.photoUrl} size={size}>
          {initials}
        </Photo>
      ) : (
        initials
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
