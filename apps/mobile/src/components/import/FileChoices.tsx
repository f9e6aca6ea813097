import type { Imported } from "@shiftpoints/contract";

import type { ImportChoices } from "../../data/writes/taskImport";
import { useT } from "../../strings/useT";
import { OptionField } from "./OptionField";

const ENCODINGS = [
  "windows-1252",
  "windows-1250",
  "windows-1251",
  "windows-1253",
  "windows-1254",
  "windows-1255",
  "windows-1256",
  "windows-1257",
  "macintosh",
  "shift_jis",
  "gbk",
  "big5",
  "euc-kr",
] as const;

type Props = {
  found: Imported;
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
};

/** A workbook's sheet, or the encoding of text that is not Unicode. */
export function FileChoices({ found, choices, onChoose }: Props) {
  const t = useT();
  const { sheets } = found;
  // A choice shows even if it was refused, so that it can be taken back.
  const { sheet = found.sheet, encoding = found.encoding } = choices;
  if (sheet !== null) {
    return (
      <OptionField
        label={t("taskImport.sheet")}
        hint={sheets.length > 1 ? t("taskImport.oneSheet", { count: sheets.length }) : undefined}
        options={sheets.map((name) => ({ value: name, label: name }))}
        value={sheet}
        onChange={(chosen) => chosen !== sheet && onChoose({ sheet: chosen })}
      />
    );
  }
  if (encoding === null || encoding.startsWith("utf")) return null;
  return (
    <OptionField
      label={t("taskImport.encoding")}
      hint={t("taskImport.encodingHint")}
      options={ENCODINGS.map((value) => ({ value, label: t(`taskImport.encodings.${value}`) }))}
      value={encoding}
      onChange={(chosen) => chosen !== encoding && onChoose({ encoding: chosen })}
    />
  );
}
