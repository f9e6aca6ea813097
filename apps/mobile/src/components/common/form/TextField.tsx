import { textLength } from "@shiftpoints/contract";
import { type ReactNode, type Ref, useId } from "react";
import type { TextInputInstance, TextInputProps } from "react-native";

import { usePalette } from "../../../theme/theme";
import { TextInput } from "../base/TextInput";
import { useAnnouncement } from "../base/useAnnouncement";
import { View } from "../base/View";
import { Text } from "../text/Text";

export type FieldProps = { label: string; hint?: string; error?: string };

export const fieldBoxClass = (error?: string) =>
  `min-h-12 rounded-xl border bg-surface px-3 py-2.5 ${error ? "border-danger" : "border-outline"}`;

/** The label above any input, and its hint or error below. */
export function Field(
  props: FieldProps & { noteId?: string; counter?: ReactNode; children: ReactNode },
) {
  const { label, hint, error, noteId, counter, children } = props;
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error || hint || counter ? (
        <View id={noteId} className="flex-row justify-between gap-3">
          <Text
            variant="small"
            tone={error ? "danger" : "muted"}
            role={error ? "alert" : undefined}
            className="flex-1"
          >
            {error ?? hint}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

export type TextFieldProps = TextInputProps &
  FieldProps & {
    /** Shows a counter. Typing past it is allowed, so that pasted text is never cut. */
    limit?: number;
    ref?: Ref<TextInputInstance>;
  };

export function TextField({ label, hint, error, limit, ...input }: TextFieldProps) {
  const { muted } = usePalette();
  const noteId = useId();
  const length = textLength(input.value ?? "");
  const counter = limit !== undefined && (
    <Text variant="small" tone={length > limit ? "danger" : "muted"}>
      {`${length}/${limit}`}
    </Text>
  );
  return (
    <Field label={label} hint={hint} error={error} noteId={noteId} counter={counter}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint || counter ? noteId : undefined}
        placeholderTextColor={muted}
        textAlignVertical={input.multiline ? "top" : "center"}
        className={`font-regular text-base text-ink ${fieldBoxClass(error)} ${input.multiline ? "h-24" : ""}`}
        {...input}
      />
    </Field>
  );
}
