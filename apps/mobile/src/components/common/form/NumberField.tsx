import PlusOrMinus from "@lucide/icons/icons/diff";
import { useRef } from "react";
import type { TextInputInstance } from "react-native";

import { useT } from "../../../strings/useT";
import { IconButton } from "../control/Button";
import { TextField, type TextFieldProps } from "./TextField";

const MINUS = /^\s*[\p{Pd}−]\s*/u;

const withOtherSign = (typed: string) =>
  MINUS.test(typed) ? typed.replace(MINUS, "") : typed.replace(/^\s*\+?/, "-");

type Props = Omit<TextFieldProps, "ref"> & { value: string; onChangeText: (typed: string) => void };

/**
 * A decimal number, held as text for `typedReading`. A phone's keypad may have no minus, so a key
 * beside the field changes the sign.
 */
export function NumberField(field: Props) {
  const t = useT();
  const input = useRef<TextInputInstance>(null);

  function changeSign() {
    field.onChangeText(withOtherSign(field.value));
    input.current?.focus();
  }

  return (
    <TextField
      ref={input}
      inputMode="decimal"
      autoComplete="off"
      beside={
        <IconButton
          glyph={PlusOrMinus}
          name={t("common.changeSign", { label: field["aria-label"] ?? field.label })}
          onPress={changeSign}
        />
      }
      {...field}
    />
  );
}
