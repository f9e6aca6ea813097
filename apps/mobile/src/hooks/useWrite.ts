import { useRef, useState } from "react";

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
  const isRunning = useRef(false);

  async function run(write: () => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await write();
      setState({ isBusy: false });
    } catch (error) {
      const isShown = error instanceof ApiRefusal && onFieldErrors?.(error.fields);
      setState({
        isBusy: false,
        error: isShown ? undefined : writeErrorOf(error),
        language: currentLanguage(),
      });
    } finally {
      isRunning.current = false;
    }
  }

  // An error goes with the language that it was in.
  const error = state.language === currentLanguage() ? state.error : undefined;
  return { isBusy: state.isBusy, error, run };
}
