import Wrench from "@lucide/icons/icons/wrench";
import { useIsFocused } from "@react-navigation/native";
import type { Problem } from "@shiftpoints/contract";
import { partition, union } from "es-toolkit/array";
import { useEffect, useState } from "react";

import { endingOf, latelyClosed } from "../../data/browse/ownProblems";
import { useWorkspace } from "../../hooks/SessionContext";
import { useOwnProblems } from "../../hooks/useOwnProblems";
import { useT } from "../../strings/useT";
import { EmptyState } from "../common/control/EmptyState";
import { RefreshScreen } from "../common/refresh/RefreshScreen";
import { Text } from "../common/text/Text";
import { OwnProblemCard } from "./OwnProblemCard";

/** What she has had before her is no longer news on Week. Gives the endings seen until now. */
function useMarkEndingsSeen(problems: Problem[] | undefined) {
  const { seenProblemEndings, now } = useWorkspace();
  const isFocused = useIsFocused();
  const [seenBefore] = useState(seenProblemEndings.store.getState);
  useEffect(() => {
    if (problems && isFocused) seenProblemEndings.set(latelyClosed(problems, now()).map(endingOf));
  }, [problems, isFocused, seenProblemEndings, now]);
  return seenBefore;
}

export function MyProblemsScreen() {
  const t = useT();
  const { live, problems } = useOwnProblems();
  const { now } = useWorkspace();
  const seenBefore = useMarkEndingsSeen(live.data?.problems);
  const [waiting, sent] = partition(problems, ({ unsent }) => unsent !== undefined);
  const news = latelyClosed(sent, now()).filter((each) => !seenBefore.includes(endingOf(each)));

  return (
    <RefreshScreen
      title={t("ownProblems.title")}
      live={live}
      notDownloaded={t("ownProblems.notDownloaded")}
      top={waiting.map((problem) => <OwnProblemCard key={problem.id} problem={problem} />)}
      list={{
        rows: union(news, sent),
        keyOf: ({ id }) => id,
        draw: (problem) => <OwnProblemCard problem={problem} />,
      }}
      bottom={live.data?.next ? <Text tone="muted">{t("ownProblems.onlyNewest")}</Text> : null}
    >
      {problems.length === 0 && (
        <EmptyState glyph={Wrench} title={t("ownProblems.none")} hint={t("ownProblems.noneHint")} />
      )}
    </RefreshScreen>
  );
}
