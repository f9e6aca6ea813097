import Check from "@lucide/icons/icons/check";
import { useState } from "react";

import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Button } from "../control/Button";

type Verdict = "pass" | "sendBack";

type Props = {
  /** What the buttons are about, for screen readers. */
  subject?: string;
  canPass?: boolean;
  onCheck: (verdict: Verdict) => Promise<unknown>;
};

/** Send back and Pass. */
export function CheckButtons({ subject, canPass = true, onCheck }: Props) {
  const t = useT();
  const [underWay, setUnderWay] = useState<Verdict>();

  function buttonFor(verdict: Verdict) {
    const label = t(`checks.${verdict}`);
    return {
      label,
      name: subject && t("board.named", { action: label, subject }),
      isBusy: underWay === verdict,
      className: "max-w-full grow",
      async onPress() {
        if (underWay) return;
        setUnderWay(verdict);
        await onCheck(verdict);
        setUnderWay(undefined);
      },
    };
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button kind="secondary" {...buttonFor("sendBack")} />
      {canPass && <Button glyph={Check} {...buttonFor("pass")} />}
    </View>
  );
}
