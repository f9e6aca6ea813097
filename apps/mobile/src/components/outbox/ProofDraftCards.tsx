import type { ProblemDraft } from "../../data/proof/proofDrafts";
import { problemTitle } from "../../data/queue/kinds";
import { useSignedIn } from "../../hooks/SessionContext";
import type { HalfDoneTask } from "../../hooks/useProofDrafts";
import { useT } from "../../strings/useT";
import { ReportProblemButton } from "../common/proof/ReportProblemButton";
import { UnsentAnswers, UnsentPhotos } from "../common/task/UnsentAnswers";
import { WorkCard } from "../common/task/WorkCard";

export function AnswersDraftCard({ task, answers }: HalfDoneTask) {
  const t = useT();
  const { proofDrafts } = useSignedIn().account;
  return (
    <WorkCard
      title={task.title}
      note={null}
      taskId={task.id}
      onDismiss={() => proofDrafts.remove(...answers)}
      dismissWarning={t("unsent.dismissAnswers")}
    >
      <UnsentAnswers answers={answers} />
    </WorkCard>
  );
}

export function ProblemDraftCard({ draft }: { draft: ProblemDraft }) {
  const t = useT();
  const { account, status } = useSignedIn();
  return (
    <WorkCard
      title={problemTitle(draft.task?.title)}
      note={draft.text}
      taskId={draft.task?.id}
      onDismiss={() => account.proofDrafts.remove(draft)}
      dismissWarning={t("unsent.dismissAnswers")}
    >
      <UnsentPhotos ids={draft.photoIds} />
      {status === "atWork" && <ReportProblemButton task={draft.task ?? undefined} />}
    </WorkCard>
  );
}
