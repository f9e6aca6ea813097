// biome-ignore lint/style/noRestrictedImports: this is the app's one TextInput
export { TextInput } from "react-native";
