import { Switch } from "react-native";

import { usePalette } from "../../../theme/theme";

/** The system's switch as a picture of the state. The row around it takes the taps. */
export function SwitchMark({ value }: { value: boolean }) {
  const { accent, outline, surface } = usePalette();
  return (
    <Switch
      value={value}
      trackColor={{ true: accent, false: outline }}
      ios_backgroundColor={outline}
      thumbColor={surface}
    />
  );
}
