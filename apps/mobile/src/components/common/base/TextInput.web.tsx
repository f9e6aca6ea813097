// biome-ignore lint/style/noRestrictedImports: this is the app's one TextInput
import { TextInput as BareInput, type TextInputProps, type TextStyle } from "react-native";

/** react-native-web takes class names only as a style that is marked `$$css`. */
export function TextInput({ className = "", style, ...props }: TextInputProps) {
  const classes = { $$css: true, className } as TextStyle;
  return <BareInput {...props} style={[classes, style]} />;
}
