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

type Parts = { noteId?: string; counter?: ReactNode; tools?: ReactNode; children: ReactNode };

/** The label above any input, and its hint or error below. */
export function Field(props: FieldProps & Parts) {
  const { label, hint, error, noteId, counter, tools, children } = props;
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      {tools ? (
        <View className="-mb-1.5 flex-row items-center">
          <Text variant="label" className="flex-1">
            {label}
          </Text>
          {tools}
        </View>
      ) : (
        <Text variant="label">{label}</Text>
      )}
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
    /** Buttons at the end of the label's line. */
    tools?: ReactNode;
    /** A button at the end of the input. */
    beside?: ReactNode;
    /** With `multiline`: it is as tall as its text. */
    grows?: boolean;
    ref?: Ref<TextInputInstance>;
  };

export function TextField(props: TextFieldProps) {
  const { label, hint, error, limit, tools, beside, grows, ...input } = props;
  const { muted } = usePalette();
  const noteId = useId();
  const length = textLength(input.value ?? "");
  const counter = limit !== undefined && (
    <Text variant="small" tone={length > limit ? "danger" : "muted"}>
      {`${length}/${limit}`}
    </Text>
  );
  const height = grows ? "web:[field-sizing:content]" : "h-24";
  const box = (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      aria-describedby={error || hint || counter ? noteId : undefined}
      placeholderTextColor={muted}
      textAlignVertical={input.multiline ? "top" : "center"}
      scrollEnabled={!grows}
      className={`font-regular text-base text-ink ${fieldBoxClass(error)} ${input.multiline ? height : ""} ${beside ? "min-w-0 flex-1" : ""}`}
      {...input}
    />
  );
  return (
    <Field label={label} hint={hint} error={error} noteId={noteId} counter={counter} tools={tools}>
      {beside ? (
        <View className="flex-row items-center">
          {box}
          {beside}
        </View>
      ) : (
        box
      )}
    </Field>
  );
}
