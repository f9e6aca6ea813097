import type { Routine } from "@shiftpoints/contract";

import { useAfterPaint } from "../../hooks/useAfterPaint";
import { clockTime, dotted } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Card } from "../common/layout/Card";
import { FooterActions } from "../common/layout/FooterActions";
import { Screen } from "../common/layout/Screen";
import { useIsWide } from "../common/layout/width";
import { PreviewSheet } from "../common/plan/PreviewSheet";
import type { Choices } from "../common/plan/TaskChoices";
import { Heading, Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";
import { describeItem } from "./describeRoutine";
import { RoutineItems } from "./RoutineItems";
import { RoutineSummary } from "./RoutineSummary";
import { RoutineTerms } from "./RoutineTerms";
import { type EditorProps, useRoutineEditor } from "./useRoutineEditor";

/** The routine as the server has it, above a form that was refused because it had changed. */
function ChangedRoutine({ routine, members, types }: Choices & { routine: Routine }) {
  const t = useT();
  const lines = routine.items.map((item) =>
    dotted(clockTime(item.start), item.title, describeItem(item, types)),
  );
  return (
    <View className="gap-2">
      <Heading>{t("routines.form.routineNow")}</Heading>
      <Card>
        <RoutineSummary routine={routine} members={members} />
        <Text variant="small">{lines.join("\n")}</Text>
      </Card>
      <Heading className="mt-2">{t("team.form.yourVersion")}</Heading>
    </View>
  );
}

export function RoutineEditor({ title, ...props }: EditorProps & { title: string }) {
  const t = useT();
  const { stored, members, types } = props;
  const editor = useRoutineEditor(props);
  const { changedRoutine, proposal } = editor;
  const isWide = useIsWide();
  const isCramped = useLargeText();
  // On a phone the tasks begin below the edge of the screen, so they can follow by a frame.
  const showsItems = useAfterPaint(true) || isWide;
  const column = isWide ? "flex-1 gap-4" : "flex-none gap-4";

  const actions = (
    <FooterActions>
      <Banner message={editor.error} />
      <Button
        label={t(editor.typed.mode === "share" ? "plan.check" : "common.save")}
        isBusy={editor.isBusy}
        onPress={editor.save}
      />
    </FooterActions>
  );

  // With large text the button scrolls with the form, or it and the keyboard would hide the form.
  return (
    <Screen title={title} usesWidth footer={!isCramped && actions}>
      {changedRoutine && (
        <ChangedRoutine routine={changedRoutine} members={members} types={types} />
      )}
      <View className={isWide ? "flex-row gap-8" : "flex-col gap-6"}>
        <View className={column}>
          <RoutineTerms editor={editor} stored={stored} members={members} />
        </View>
        <View className={column}>
          {showsItems && <RoutineItems editor={editor} types={types} />}
        </View>
      </View>
      {isCramped && actions}
      {proposal && <PreviewSheet proposal={proposal} onClose={editor.closeProposal} />}
    </Screen>
  );
}
