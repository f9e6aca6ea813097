import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Undo2 from "lucide-react-native/icons/undo-2";

import { View } from "../base/View";
import { Heading } from "../text/Text";
import { Button, IconButton } from "./Button";

type Props = {
  title: string;
  isCurrent: boolean;
  names: { previous: string; next: string; current: string };
  onStep: (step: -1 | 1) => void;
  onReturn: () => void;
};

/** Arrows around a date or a week. The present one is a dark pill; any other offers the way back. */
export function DateStepper({ title, isCurrent, names, onStep, onReturn }: Props) {
  return (
    <View className="-mx-2 items-center">
      <View className="w-full max-w-content flex-row items-center">
        <IconButton glyph={ChevronLeft} name={names.previous} onPress={() => onStep(-1)} />
        <View className="flex-1 flex-row flex-wrap items-center justify-center gap-x-2">
          <View
            className={`shrink rounded-xl py-1.5 ${isCurrent ? "bg-ink px-4" : "bg-transparent px-1"}`}
          >
            <Heading
              variant="strong"
              tone={isCurrent ? "inverse" : "ink"}
              aria-live="polite"
              className="text-center"
            >
              {title}
            </Heading>
          </View>
          {!isCurrent && (
            <Button kind="secondary" glyph={Undo2} label={names.current} onPress={onReturn} />
          )}
        </View>
        <IconButton glyph={ChevronRight} name={names.next} onPress={() => onStep(1)} />
      </View>
    </View>
  );
}
