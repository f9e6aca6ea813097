import Camera from "@lucide/icons/icons/camera";
import type { ReactNode } from "react";

import { View } from "../base/View";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { PermissionBanner } from "../permission/PermissionBanner";

type Props = {
  label: string;
  name?: string;
  /** From `useCamera`, if the latest try was this button's. */
  attempt?: { isBusy: boolean; isDenied: boolean; error?: string };
  /** Stands before the button, where there is room. */
  beside?: ReactNode;
  onPress: () => void;
};

/** Opens the camera, and says why no photo came of it. */
export function CameraButton({ attempt, beside, ...button }: Props) {
  const Explanation = attempt?.isDenied ? PermissionBanner : Banner;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        {beside}
        <Button
          kind="secondary"
          glyph={Camera}
          isBusy={attempt?.isBusy}
          className="max-w-full grow"
          {...button}
        />
      </View>
      {attempt?.error ? <Explanation message={attempt.error} /> : null}
    </View>
  );
}
