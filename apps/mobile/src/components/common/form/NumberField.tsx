import PlusOrMinus from "@lucide/icons/icons/diff";
import { typedReading } from "@shiftpoints/contract";
import { useRef } from "react";
import type { TextInputInstance } from "react-native";

import { figure } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { IconButton } from "../control/Button";
import { TextField, type TextFieldProps } from "./TextField";

const MINUS = /^\s*[\p{Pd}−]\s*/u;
/** "1,200" is read as 1.2, which may not be what was meant. */
const LIKE_THOUSANDS = /^\D*[1-9]\d{0,2}[.,]\d\d0\s*$/;

const withOtherSign = (typed: string) =>
  MINUS.test(typed) ? typed.replace(MINUS, "") : typed.replace(/^\s*\+?/, "-");

type Props = Omit<TextFieldProps, "ref"> & { value: string; onChangeText: (typed: string) => void };

/**
 * A decimal number, held as text for `typedReading`. A phone's keypad may have no minus, so a key
 * beside the field changes the sign.
 */
export function NumberField({ hint, ...field }: Props) {
  const t = useT();
  const input = useRef<TextInputInstance>(null);
  const doubtful = LIKE_THOUSANDS.test(field.value) && typedReading(field.value);

  function changeSign() {
    field.onChangeText(withOtherSign(field.value));
    input.current?.focus();
  }

  return (
    <TextField
      ref={input}
      inputMode="decimal"
      autoComplete="off"
      hint={doubtful ? t("common.readAs", { number: figure(doubtful) }) : hint}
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
