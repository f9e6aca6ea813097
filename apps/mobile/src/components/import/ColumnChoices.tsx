import { IMPORT_COLUMNS, type Imported } from "@shiftpoints/contract";
import { useState } from "react";

import type { ImportChoices } from "../../data/writes/taskImport";
import { useT } from "../../strings/useT";
import { Button } from "../common/control/Button";
import { TextField } from "../common/form/TextField";
import { Text } from "../common/text/Text";
import { OptionField } from "./OptionField";

const IGNORED = "ignored";

type Props = {
  found: Imported;
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
  onType: (choices: ImportChoices) => void;
};

/** Names the columns that are not read, asks what they hold, and takes a value for a missing one. */
export function ColumnChoices({ found, choices, onChoose, onType }: Props) {
  const t = useT();
  const { headings, ignoredColumns, missingColumns } = found;
  const [isAskedFor, setIsAskedFor] = useState(false);

  const columnUnder = (heading: string) =>
    IMPORT_COLUMNS.find((column) => choices[`${column}Column`] === heading);
  const unknownHeadings = [...new Set(headings)].filter(
    (heading) => ignoredColumns.includes(heading) || columnUnder(heading),
  );
  const lacking = IMPORT_COLUMNS.filter(
    (column) => missingColumns.includes(column) || choices[`${column}Value`] !== undefined,
  );
  const isMatching = isAskedFor || lacking.length > 0 || headings.some(columnUnder);
  const uses = [
    { value: IGNORED, label: t("taskImport.notRead") },
    ...IMPORT_COLUMNS.map((value) => ({ value, label: t(`taskImport.columns.${value}`) })),
  ];

  function match(heading: string, use: string) {
    const before = columnUnder(heading);
    onChoose({
      ...(before && { [`${before}Column`]: undefined }),
      ...(use !== IGNORED && { [`${use}Column`]: heading, [`${use}Value`]: undefined }),
    });
  }

  return (
    <>
      {ignoredColumns.length > 0 && (
        <Text variant="small" tone="muted">
          {t("taskImport.ignored", {
            count: ignoredColumns.length,
            names: ignoredColumns.join(", "),
          })}
        </Text>
      )}
      {!isMatching && unknownHeadings.length > 0 && (
        <Button
          kind="secondary"
          label={t("taskImport.match")}
          onPress={() => setIsAskedFor(true)}
        />
      )}
      {isMatching &&
        unknownHeadings.map((heading) => (
          <OptionField
            key={heading}
            label={t("taskImport.column", { heading })}
            options={uses}
            value={columnUnder(heading) ?? IGNORED}
            onChange={(use) => match(heading, use)}
          />
        ))}
      {lacking.map((column) => (
        <TextField
          key={column}
          label={t("taskImport.forAllRows", { column: t(`taskImport.columns.${column}`) })}
          inputMode={column === "points" || column === "minutes" ? "numeric" : "text"}
          autoCorrect={false}
          value={choices[`${column}Value`] ?? ""}
          onChangeText={(value) => onType({ [`${column}Value`]: value })}
          onSubmitEditing={() => onChoose({})}
        />
      ))}
    </>
  );
}
