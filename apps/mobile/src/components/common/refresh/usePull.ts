import { useEffect, useState } from "react";

import { SAME_PULL_MS } from "../../../data/http/pulls";
import type { Findings } from "../../../data/weeks/weekPull";

const SHOWN_MS = 8000;
/** Changes stay long enough to be tapped with gloves on, or found with a screen reader. */
const CHANGES_SHOWN_MS = 60_000;

type Try = { subject: string; isRunning: boolean; findings?: Findings };

/** A screen's pull and what it found. `subject` is what is shown; another's pull is not reported. */
export function usePull(pull: () => Promise<Findings>, subject: string) {
  const [latest, setLatest] = useState<Try | null>(null);
  const [isHeldOpen, setHeldOpen] = useState(false);

  useEffect(() => {
    if (!latest?.findings) return;
    const shownMs = latest.findings.changes.length > 0 ? CHANGES_SHOWN_MS : SHOWN_MS;
    const timer = setTimeout(() => setLatest(null), shownMs);
    return () => clearTimeout(timer);
  }, [latest]);

  // A phone ignores the gesture while its spinner is held, and a request that hangs needs a new try.
  useEffect(() => {
    if (!isHeldOpen) return;
    const timer = setTimeout(() => setHeldOpen(false), SAME_PULL_MS);
    return () => clearTimeout(timer);
  }, [isHeldOpen]);

  async function start() {
    const started = { subject, isRunning: true };
    setLatest(started);
    // A failure is shown from the resource's own error.
    const findings = await pull().catch(() => undefined);
    setHeldOpen(false);
    setLatest((shown) => (shown === started ? { subject, isRunning: false, findings } : shown));
  }

  const shown = latest?.subject === subject ? latest : null;
  return {
    start,
    startByGesture() {
      setHeldOpen(true);
      return start();
    },
    isRunning: shown?.isRunning ?? false,
    /** Only after a gesture: iOS would otherwise shift the list to make room for its spinner. */
    isHeldOpen: isHeldOpen && shown !== null,
    findings: shown?.findings,
  };
}

export type Pull = ReturnType<typeof usePull>;
