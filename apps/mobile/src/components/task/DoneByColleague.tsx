import type { DoneSharedTask } from "@shiftpoints/contract";
import { badReadings } from "@shiftpoints/rules";
import { useStore } from "zustand";

import { resultsOf } from "../../data/proof/answers";
import { answersBegunAt, queueAsSecond } from "../../data/queue/enteredSecond";
import { useAtWork } from "../../hooks/SessionContext";
import { useTimeThen } from "../../hooks/useTimeThen";
import { useWrite } from "../../hooks/useWrite";
import { describeEarnings } from "../../strings/describeNews";
import { shownName } from "../../strings/serverWords";
import { useT } from "../../strings/useT";
import { useAnnouncement } from "../common/base/useAnnouncement";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Chip } from "../common/control/Chip";
import { NoteInput, noteErrorOf } from "../common/form/NoteField";
import { Card } from "../common/layout/Card";
import { ReportProblemButton } from "../common/proof/ReportProblemButton";
import { showToast } from "../common/sheet/Toast";
import { StatusChip } from "../common/task/StatusChips";
import { UnsentAnswers } from "../common/task/UnsentAnswers";
import { Heading, Text } from "../common/text/Text";
import { RefusedWork } from "./RefusedWork";

type Props = { done: DoneSharedTask };

/** What she had entered when a colleague completed the task. It may be half typed, so she sends it. */
export function EnteredSecond({ done }: Props) {
  const t = useT();
  const { account, company, workspace } = useAtWork();
  const note = useStore(account.drafts.byTask, (all) => all[done.id]?.text);
  useStore(account.proofDrafts.byKey);
  const sending = useWrite();
  const answers = answersBegunAt(account, done.id);
  if (note === undefined && answers.length === 0) return null;

  const proof = { steps: answers.map(({ step }) => step), results: resultsOf(answers) };
  const isEmpty = !note?.trim() && answers.length === 0;

  async function send() {
    showToast(describeEarnings(await queueAsSecond(done, { ...workspace, companyId: company.id })));
    workspace.sendQueue();
  }

  return (
    <Card className="gap-2">
      <Heading variant="strong">{t("lists.entered")}</Heading>
      <Text variant="small" tone="muted">
        {t("lists.enteredHint")}
      </Text>
      <UnsentAnswers answers={answers} />
      {badReadings(proof).length > 0 && <Banner message={t("lists.badReading")} />}
      <NoteInput
        text={note ?? ""}
        onChange={(typed) => account.drafts.write(done.id, typed, done.title)}
      />
      <Banner message={sending.error} />
      <Button
        label={t("lists.sendEntered")}
        isDisabled={isEmpty || Boolean(noteErrorOf(note ?? ""))}
        onPress={() => sending.run(send)}
      />
    </Card>
  );
}

/** Task Detail for a shared task that someone else has completed. */
export function DoneByColleague({ done }: Props) {
  const t = useT();
  const when = useTimeThen()(done.completedAt);
  const who = t("lists.doneBy", { name: shownName(done.userName), when });
  useAnnouncement(who);
  return (
    <>
      <Card className="gap-2.5">
        <View className="flex-row flex-wrap items-center gap-2">
          <StatusChip status="completed" />
          <Chip label={t("lists.title")} />
        </View>
        <Heading>{done.title}</Heading>
        <Text role="status" variant="strong" tone="success">
          {who}
        </Text>
      </Card>
      <RefusedWork taskId={done.id} canComplete={false} />
      <EnteredSecond done={done} />
      <ReportProblemButton task={done} />
    </>
  );
}
