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

const errorOf = (reason: string) =>
  describeFault(reopenRequest.safeParse({ reason }).error?.issues[0]?.message);

function ReasonField({ typed }: { typed: StoreApi<string> }) {
  const t = useT();
  const reason = useStore(typed);
  return (
    <TextField
      label={t("flags.reasonLabel")}
      hint={t("flags.reasonHint")}
      limit={LIMITS.note.max}
      value={reason}
      onChangeText={(text) => typed.setState(text, true)}
      error={errorOf(reason)}
    />
  );
}

type Question = {
  /** Names the action and its tasks. What was typed for another subject is not offered. */
  subject: string;
  title: string;
  message: string;
  /** Tasks that would be due today again, whose assignees may be off. */
  reopens?: readonly { assigneeId: UserId; date: LocalDate }[];
};

/** A manager's confirmation with an optional reason, kept for a second try until `forget` is called. */
export function useReasonQuestion() {
  const t = useT();
  const today = useToday();
  const members = useRotaDay(today);
  const [typed] = useState(() => createStore(() => ""));
  const typedFor = useRef<string>(undefined);

  function offToday(reopens: Question["reopens"] = []) {
    const isDueToday = (userId: UserId) =>
      reopens.some((task) => task.assigneeId === userId && task.date <= today);
    return members
      .filter(({ userId, available }) => !available && isDueToday(userId))
      .map(({ displayName: name }) => t("flags.offToday", { name }))
      .join(" ");
  }

  return {
    /** Gives the reason, which may be empty, or null if the manager cancelled. */
    async ask({ subject, title, message, reopens }: Question): Promise<string | null> {
      if (subject !== typedFor.current) typed.setState("", true);
      typedFor.current = subject;
      const input = (
        <>
          <Banner tone="accent" message={offToday(reopens)} />
          <ReasonField typed={typed} />
        </>
      );
      const field = { input, isValid: () => !errorOf(typed.getState()) };
      return (await confirm({ title, message, field })) ? typed.getState() : null;
    },

    forget: () => typed.setState("", true),
  };
}
