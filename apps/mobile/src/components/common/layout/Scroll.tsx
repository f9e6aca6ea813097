import type { ReactNode } from "react";
// biome-ignore lint/style/noRestrictedImports: the web has its own twin of this file
import { KeyboardAvoidingView, ScrollView } from "react-native";

export type ScrollProps = {
  children: ReactNode;
  /** It is no taller than its content, as in a sheet. Otherwise it takes all the room. */
  fitsContent?: boolean;
};

export function Scroll({ children, fitsContent }: ScrollProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={fitsContent ? undefined : 0}>
      {children}
    </ScrollView>
  );
}

export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
