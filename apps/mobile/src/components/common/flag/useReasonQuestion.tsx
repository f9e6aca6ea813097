import { LIMITS, reopenRequest, type UserId } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import { useRef, useState } from "react";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";

import { useToday } from "../../../hooks/SessionContext";
import { useRotaDay } from "../../../hooks/useRota";
import { describeFault } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";
import { Banner } from "../control/Banner";
import { TextField } from "../form/TextField";
import { confirm } from "../sheet/ConfirmSheet";

/** With `ifBlank`, something must be typed. */
type FieldWords = { label: string; hint: string; ifBlank?: string };
type Typed = { reason: string; wasTried: boolean };

function errorOf({ reason, wasTried }: Typed, { ifBlank }: FieldWords) {
  if (wasTried && !reason.trim()) return ifBlank;
  return describeFault(reopenRequest.safeParse({ reason }).error?.issues[0]?.message);
}

function ReasonField({ typed, words }: { typed: StoreApi<Typed>; words: FieldWords }) {
  useT();
  const state = useStore(typed);
  return (
    <TextField
      label={words.label}
      hint={words.hint}
      limit={LIMITS.note.max}
      value={state.reason}
      onChangeText={(reason) => typed.setState({ reason })}
      error={errorOf(state, words)}
    />
  );
}

type Question = {
  /** Names the action and its tasks. What was typed for another subject is not offered. */
  subject: string;
  title: string;
  message: string;
  /** Tasks that would be due today again, whose assignees may be off. A shared one returns to its list. */
  reopens?: readonly { assigneeId?: UserId; date: LocalDate; shared?: boolean }[];
  /** In place of an optional "Reason". */
  words?: FieldWords;
};

/** A manager's confirmation with a reason, kept for a second try until `forget` is called. */
export function useReasonQuestion() {
  const t = useT();
  const today = useToday();
  const members = useRotaDay(today);
  const [typed] = useState(() => createStore<Typed>(() => ({ reason: "", wasTried: false })));
  const typedFor = useRef<string>(undefined);

  function offToday(reopens: Question["reopens"] = []) {
    const isDueToday = (userId: UserId) =>
      reopens.some((task) => !task.shared && task.assigneeId === userId && task.date <= today);
    return members
      .filter(({ userId, available }) => !available && isDueToday(userId))
      .map(({ displayName: name }) => t("flags.offToday", { name }))
      .join(" ");
  }

  return {
    /** Gives the reason, which may be empty, or null if the manager cancelled. */
    async ask(question: Question): Promise<string | null> {
      const { subject, title, message, reopens } = question;
      const { words = { label: t("flags.reasonLabel"), hint: t("flags.reasonHint") } } = question;
      if (subject !== typedFor.current) typed.setState({ reason: "" });
      typed.setState({ wasTried: false });
      typedFor.current = subject;
      const input = (
        <>
          <Banner tone="accent" message={offToday(reopens)} />
          <ReasonField typed={typed} words={words} />
        </>
      );
      function isValid() {
        typed.setState({ wasTried: true });
        return !errorOf(typed.getState(), words);
      }
      const isConfirmed = await confirm({ title, message, field: { input, isValid } });
      return isConfirmed ? typed.getState().reason : null;
    },

    /** By now she may be typing about another subject, and that stays. */
    forget(subject: string) {
      if (subject === typedFor.current) typed.setState({ reason: "" });
    },
  };
}
