import { LIMITS, noteField, type Task } from "@shiftpoints/contract";

import type { Account } from "../../../data/session/account";
import { useNoteDraft } from "../../../hooks/useNoteDraft";
import { describeFault } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";
import { type FieldProps, TextField } from "./TextField";

export const noteErrorOf = (note: string) =>
  describeFault(noteField.safeParse(note).error?.issues[0]?.message);

type InputProps = Partial<FieldProps> & { text: string; onChange: (typed: string) => void };

export function NoteInput({ text, onChange, label, hint, error }: InputProps) {
  const t = useT();
  return (
    <TextField
      label={label ?? t("task.note")}
      hint={hint ?? t("task.noteHint")}
      multiline
      limit={LIMITS.note.max}
      value={text}
      onChangeText={onChange}
      error={error ?? noteErrorOf(text)}
    />
  );
}

/** The note that goes with a completion or a flag. It is stored as it is typed. */
export function NoteField({ account, task }: { account: Account; task: Task }) {
  const draft = useNoteDraft(account, task.id);
  return <NoteInput text={draft.text} onChange={(typed) => draft.change(task, typed)} />;
}
