import Download from "@lucide/icons/icons/download";
import type { DateRange } from "@shiftpoints/rules";
import { useState } from "react";

import {
  fetchReportFile,
  type ReportFile,
  type ReportFormat,
} from "../../../data/browse/resources";
import { shareFetchedFile } from "../../../device/files";
import { useWorkspace } from "../../../hooks/SessionContext";
import { useChosenGroup } from "../../../hooks/useChosenGroup";
import { useWrite } from "../../../hooks/useWrite";
import { useT } from "../../../strings/useT";
import { View } from "../../common/base/View";
import { Banner } from "../../common/control/Banner";
import { Button } from "../../common/control/Button";
import { Segments } from "../../common/control/Segments";
import { FooterActions } from "../../common/layout/FooterActions";
import { useIsNarrow } from "../../common/layout/width";
import { fileNameOf } from "./describeReport";

const FORMATS = ["xlsx", "csv"] as const;

type Props = { range: DateRange; isDisabled: boolean };

function FileButton(props: Props & { file: ReportFile; format: ReportFormat }) {
  const t = useT();
  const { file, format, range, isDisabled } = props;
  const { send } = useWorkspace();
  const { run, isBusy, error } = useWrite();
  const isNarrow = useIsNarrow();
  const group = useChosenGroup();
  const name = `${fileNameOf(file, range, group.name)}.${format}`;
  const query = { ...range, groupId: group.choice };
  const share = () =>
    shareFetchedFile(name, (adapter) => fetchReportFile(send, `${file}.${format}`, query, adapter));
  return (
    <View className="max-w-full shrink grow gap-2">
      <Banner message={error} />
      <Button
        kind="secondary"
        glyph={isNarrow ? undefined : Download}
        label={t(`reports.files.${format}.${file}`)}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={() => run(share)}
      />
    </View>
  );
}

export function ReportFiles(props: Props) {
  const t = useT();
  const [format, setFormat] = useState<ReportFormat>("xlsx");
  return (
    <FooterActions>
      <Segments
        name={t("reports.format")}
        values={FORMATS}
        labelOf={(each) => t(`reports.formats.${each}`)}
        chosen={format}
        onChoose={setFormat}
      />
      <View className="flex-row flex-wrap items-end gap-2">
        <FileButton file="team" format={format} {...props} />
        <FileButton file="tasks" format={format} {...props} />
      </View>
    </FooterActions>
  );
}
