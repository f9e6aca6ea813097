import { useEffect, useState } from "react";

import type { Live } from "../../hooks/useResource";
import { t } from "../../strings/i18n";

const FINDING_SHOWN_MS = 8000;

/** Says what a pull changed on this screen, or nothing to have it said in general words. */
export type DescribeChange<Data> = (before: Data, after: Data) => string | undefined;

type Pull = { subject: string; isRunning: boolean; isGesture?: boolean; finding?: string };

/** A screen's pull and what it found. `subject` is what is shown; another's pull is not reported. */
export function usePull<Data>(live: Live<Data>, subject: string, describe?: DescribeChange<Data>) {
  const [pull, setPull] = useState<Pull | null>(null);

  useEffect(() => {
    if (!pull?.finding) return;
    const timer = setTimeout(() => setPull(null), FINDING_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [pull]);

  function findingOf({ before, after }: { before?: Data; after?: Data }) {
    if (!before || !after || before === after) return t("refresh.upToDate");
    return describe?.(before, after) ?? t("refresh.changesLoaded");
  }

  async function run(isGesture: boolean) {
    const started = { subject, isRunning: true, isGesture };
    setPull(started);
    // A failure is shown from the resource's own error.
    const finding = await live.pull().then(findingOf, () => undefined);
    setPull((shown) => (shown === started ? { subject, isRunning: false, finding } : shown));
  }

  const shown = pull?.subject === subject ? pull : null;
  return {
    start: () => run(false),
    startByGesture: () => run(true),
    isRunning: shown?.isRunning ?? false,
    /** Only after a gesture: iOS would otherwise shift the list to make room for its spinner. */
    isHeldOpen: shown?.isGesture ?? false,
    finding: shown?.finding,
  };
}
