import Download from "@lucide/icons/icons/download";
import type { DateRange } from "@shiftpoints/rules";

import { fetchReportFile, type ReportFile } from "../../../data/browse/resources";
import { shareFetchedCsv } from "../../../device/files";
import { useWorkspace } from "../../../hooks/SessionContext";
import { useWrite } from "../../../hooks/useWrite";
import { t } from "../../../strings/i18n";
import { View } from "../../common/base/View";
import { Banner } from "../../common/control/Banner";
import { Button } from "../../common/control/Button";
import { FooterActions } from "../../common/layout/FooterActions";
import { useIsNarrow } from "../../common/layout/width";

type Props = { range: DateRange; isDisabled: boolean };

function FileButton({ file, range, isDisabled }: Props & { file: ReportFile }) {
  const { send } = useWorkspace();
  const { run, isBusy, error } = useWrite();
  const isNarrow = useIsNarrow();
  const name = `${file}-${range.from}-to-${range.to}.csv`;
  const share = () =>
    shareFetchedCsv(name, (adapter) => fetchReportFile(send, file, range, adapter));
  return (
    <View className="max-w-full shrink grow gap-2">
      <Banner message={error} />
      <Button
        kind="secondary"
        glyph={isNarrow ? undefined : Download}
        label={t(`reports.files.${file}`)}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={() => run(share)}
      />
    </View>
  );
}

export function ReportFiles(props: Props) {
  return (
    <FooterActions>
      <View className="flex-row flex-wrap items-end gap-2">
        <FileButton file="team" {...props} />
        <FileButton file="tasks" {...props} />
      </View>
    </FooterActions>
  );
}
