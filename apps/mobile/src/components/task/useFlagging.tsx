import { CANT_DO_REASONS, type FlagReason, type Task } from "@shiftpoints/contract";
import { RefusedOnTheSpot } from "@shiftpoints/pending-actions";
import { useState } from "react";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";

import { noteToOffer } from "../../data/queue/taps";
import { useWorkspace } from "../../hooks/SessionContext";
import { describeRefusal } from "../../strings/describeNews";
import { t } from "../../strings/i18n";
import { useT } from "../../strings/useT";
import { ChoiceChips } from "../common/form/ChoiceChips";
import { NoteField, NoteInput, noteErrorOf } from "../common/form/NoteField";
import { confirm } from "../common/sheet/ConfirmSheet";
import { showToast } from "../common/sheet/Toast";

type Choice = { reason?: FlagReason; error?: string };

function ReasonChoice({ choice }: { choice: StoreApi<Choice> }) {
  const t = useT();
  const { reason = "", error } = useStore(choice);
  return (
    <ChoiceChips
      label={t("flags.why")}
      hint={reason === "broken" ? t("flags.brokenHint") : undefined}
      error={error}
      choices={CANT_DO_REASONS.map((value) => ({ value, label: t(`flags.reason.${value}`) }))}
      value={reason}
      onChange={(reason) => choice.setState({ reason }, true)}
    />
  );
}

function MistakeNote({ typed }: { typed: StoreApi<string> }) {
  return <NoteInput text={useStore(typed)} onChange={(text) => typed.setState(text, true)} />;
}

function whyNotStored(error: unknown): string {
  if (!(error instanceof RefusedOnTheSpot)) return t("flags.notStored");
  const { refusal } = error;
  if (refusal.kind === "outdone") return t("outbox.alreadyCompleted");
  return t("flags.notFlagged", { reason: describeRefusal(refusal) });
}

/** Flags a task or withdraws its flag: asks, stores the action, and only then says so. */
export function useFlagging(task: Task) {
  const t = useT();
  const workspace = useWorkspace();
  const { account } = workspace;
  const [error, setError] = useState<string>();
  const [choice] = useState(() => createStore<Choice>(() => ({})));
  const [mistakeNote] = useState(() => createStore(() => ""));
  const note = () => noteToOffer(account, task.id);

  async function announce(storing: Promise<unknown>, toast: string) {
    setError(undefined);
    try {
      await storing;
    } catch (cause) {
      return setError(whyNotStored(cause));
    }
    choice.setState({}, true);
    mistakeNote.setState("", true);
    showToast(toast);
    workspace.sendQueue();
  }

  function isFilledIn() {
    const { reason } = choice.getState();
    if (!reason) choice.setState({ error: t("flags.chooseReason") });
    return Boolean(reason) && !noteErrorOf(note());
  }

  return {
    error,

    async raise() {
      const input = (
        <>
          <ReasonChoice choice={choice} />
          <NoteField account={account} task={task} />
        </>
      );
      const isConfirmed = await confirm({
        title: t("flags.question", { title: task.title }),
        message: t("flags.questionHint"),
        field: { input, isValid: isFilledIn },
      });
      const { reason } = choice.getState();
      if (!isConfirmed || !reason) return;
      await announce(workspace.flag(task, reason, note()), t("flags.raised"));
    },

    async reportMistake() {
      const isConfirmed = await confirm({
        title: t("flags.mistakeQuestion", { title: task.title }),
        message: t("flags.mistakeHint"),
        field: {
          input: <MistakeNote typed={mistakeNote} />,
          isValid: () => !noteErrorOf(mistakeNote.getState()),
        },
      });
      if (!isConfirmed) return;
      await announce(workspace.flagMistake(task, mistakeNote.getState()), t("flags.raised"));
    },

    async withdraw() {
      if (!(await confirm({ title: t("flags.withdrawQuestion", { title: task.title }) }))) return;
      await announce(workspace.withdrawFlag(task), t("flags.withdrawn"));
    },
  };
}
