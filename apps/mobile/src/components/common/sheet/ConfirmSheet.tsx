import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

import { useT } from "../../../strings/useT";
import { Button } from "../control/Button";
import { shieldScreen } from "../gesture/TapShield";
import { Text } from "../text/Text";
import { Sheet } from "./Sheet";

type Question = {
  title: string;
  message?: string;
  /** Something to fill in first. Confirm waits until `isValid`; the field says what is wrong. */
  field?: { input: ReactNode; isValid: () => boolean };
};

const useAsked = create<(Question & { resolve: (isConfirmed: boolean) => void }) | null>(
  () => null,
);

function answer(isConfirmed: boolean) {
  const asked = useAsked.getState();
  if (!asked || (isConfirmed && asked.field && !asked.field.isValid())) return;
  asked.resolve(isConfirmed);
  useAsked.setState(null, true);
  shieldScreen();
}

export const cancelConfirmation = () => answer(false);

/** Asks with Confirm and Cancel. A question that another replaces counts as cancelled. */
export function confirm(question: Question): Promise<boolean> {
  cancelConfirmation();
  Keyboard.dismiss();
  return new Promise((resolve) => useAsked.setState({ ...question, resolve }, true));
}

type ConfirmationProps = {
  message?: string;
  children?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
};

/** What stands under a question's title. */
export function Confirmation({ message, children, onConfirm, onCancel }: ConfirmationProps) {
  const t = useT();
  return (
    <>
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
      <Button label={t("common.confirm")} onPress={onConfirm} className="mt-1" />
      <Button kind="secondary" label={t("common.cancel")} onPress={onCancel} />
    </>
  );
}

export function ConfirmHost() {
  const asked = useAsked();
  if (!asked) return null;
  return (
    <Sheet title={asked.title} onClose={cancelConfirmation}>
      <Confirmation
        message={asked.message}
        onConfirm={() => answer(true)}
        onCancel={cancelConfirmation}
      >
        {asked.field?.input}
      </Confirmation>
    </Sheet>
  );
}
