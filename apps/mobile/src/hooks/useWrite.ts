import { useState } from "react";

import { ApiRefusal, causeOf, isOfflineError } from "../data/http/apiError";
import { currentLanguage, t } from "../strings/i18n";
import { useT } from "../strings/useT";

/** What to tell the user when a write that needs the server has failed. */
const writeErrorOf = (error: unknown): string =>
  isOfflineError(error) ? t("errors.needsConnection", { cause: causeOf(error) }) : causeOf(error);

type State = { isBusy: boolean; error?: string; language?: string };

type WriteOptions = {
  /** Shows the server's messages beside their fields, and says whether it could. */
  onFieldErrors?: (fields: Record<string, string>) => boolean;
};

/** Runs writes that do not go through the queue, one at a time. They need the network and say so. */
export function useWrite({ onFieldErrors }: WriteOptions = {}) {
  useT();
  const [state, setState] = useState<State>({ isBusy: false });
  const [running] = useState(() => new Set<string>());

  /** Writes with different subjects, such as two rows of a list, do not wait for each other. */
  async function run(write: () => Promise<unknown>, subject = "") {
    if (running.has(subject)) return;
    running.add(subject);
    setState({ isBusy: true });
    try {
      await write();
    } catch (error) {
      const isShown = error instanceof ApiRefusal && onFieldErrors?.(error.fields);
      setState({
        isBusy: false,
        error: isShown ? undefined : writeErrorOf(error),
        language: currentLanguage(),
      });
    } finally {
      running.delete(subject);
      const isBusy = running.size > 0;
      setState((before) => ({ ...before, isBusy }));
    }
  }

  // An error goes with the language that it was in.
  const error = state.language === currentLanguage() ? state.error : undefined;
  return { isBusy: state.isBusy, error, run };
}
