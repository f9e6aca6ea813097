import ClipboardList from "@lucide/icons/icons/clipboard-list";
import Download from "@lucide/icons/icons/download";
import Printer from "@lucide/icons/icons/printer";
import { useFocusEffect } from "@react-navigation/native";
import type { LogQuery, TaskTypeId } from "@shiftpoints/contract";
import type { DateRange } from "@shiftpoints/rules";
import { useCallback, useState } from "react";

import { fetchReportFile } from "../../../data/browse/resources";
import { taskTypesResource } from "../../../data/writes/taskTypes";
import { shareFetchedFile } from "../../../device/files";
import { forgetPrinted, printFetchedPage } from "../../../device/printer";
import { useToday, useWorkspace } from "../../../hooks/SessionContext";
import { useChosenGroup } from "../../../hooks/useChosenGroup";
import { useResource } from "../../../hooks/useResource";
import { useWrite } from "../../../hooks/useWrite";
import { dateRange, dotted } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { View } from "../../common/base/View";
import { Banner } from "../../common/control/Banner";
import { Button } from "../../common/control/Button";
import { ChoiceChips } from "../../common/form/ChoiceChips";
import { SwitchRow } from "../../common/form/SwitchRow";
import { Card } from "../../common/layout/Card";
import { Heading, Text } from "../../common/text/Text";
import { fileNameOf } from "./describeReport";

export type LogChoice = { typeId: TaskTypeId | "all"; onlyWithSteps: boolean };

const WAYS = [
  { way: "print", format: "html", glyph: Printer, deliver: printFetchedPage },
  { way: "html", format: "html", glyph: Download, deliver: shareFetchedFile },
  { way: "xlsx", format: "xlsx", glyph: Download, deliver: shareFetchedFile },
] as const;

function LogButtons({ query }: { query: LogQuery }) {
  const t = useT();
  const { send } = useWorkspace();
  const { run, isBusy, error } = useWrite();
  const group = useChosenGroup();
  const [pressed, setPressed] = useState<string>();
  useFocusEffect(useCallback(() => forgetPrinted, []));

  function make({ way, format, deliver }: (typeof WAYS)[number]) {
    setPressed(way);
    const name = `${fileNameOf("log", query, group.name)}.${format}`;
    const narrowed = { ...query, groupId: group.choice };
    return deliver(name, (adapter) => fetchReportFile(send, `log.${format}`, narrowed, adapter));
  }

  return (
    <>
      <Banner message={error} />
      <View className="flex-row flex-wrap gap-2">
        {WAYS.map((each) => (
          <Button
            key={each.way}
            kind="secondary"
            className="max-w-full grow"
            glyph={each.glyph}
            label={t(`reports.log.${each.way}`)}
            isBusy={isBusy && pressed === each.way}
            onPress={() => run(() => make(each))}
          />
        ))}
      </View>
    </>
  );
}

type Props<Choice> = { range: DateRange; choice: Choice; onChoose: (choice: LogChoice) => void };

function OpenLogCard({ range, choice, onChoose }: Props<LogChoice>) {
  const t = useT();
  const today = useToday();
  const types = useResource(taskTypesResource).data?.taskTypes ?? [];
  const group = useChosenGroup();
  const { typeId, onlyWithSteps } = choice;
  return (
    <Card className="gap-3">
      <View>
        <Heading>{dotted(t("reports.log.title"), group.name, dateRange(range, today))}</Heading>
        <Text variant="small" tone="muted">
          {t("reports.log.hint")}
        </Text>
      </View>
      <ChoiceChips<LogChoice["typeId"]>
        label={t("reports.log.type")}
        choices={[
          { value: "all", label: t("reports.log.allTypes") },
          ...types.map(({ id, name, color }) => ({ value: id, label: name, color })),
        ]}
        value={typeId}
        onChange={(chosen) => onChoose({ ...choice, typeId: chosen })}
      />
      <SwitchRow
        label={t("reports.log.onlyWithSteps")}
        value={onlyWithSteps}
        onChange={(isOn) => onChoose({ ...choice, onlyWithSteps: isOn })}
      />
      <LogButtons
        query={{
          ...range,
          typeId: typeId === "all" ? undefined : typeId,
          withSteps: `${onlyWithSteps}`,
        }}
      />
    </Card>
  );
}

/** It is one button until it has a choice. */
export function LogCard({ choice, ...props }: Props<LogChoice | undefined>) {
  const t = useT();
  if (choice) return <OpenLogCard choice={choice} {...props} />;
  return (
    <Button
      kind="secondary"
      glyph={ClipboardList}
      label={t("reports.log.open")}
      onPress={() => props.onChoose({ typeId: "all", onlyWithSteps: false })}
    />
  );
}
