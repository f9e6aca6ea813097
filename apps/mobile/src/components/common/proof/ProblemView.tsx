import type { Problem } from "@shiftpoints/contract";

import { useTimeThen } from "../../../hooks/useTimeThen";
import { shownName } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Text } from "../text/Text";
import { numberedPhotos, PhotoRow } from "./PhotoRow";
import { ReadingLine } from "./ProofView";

type Content = Pick<Problem, "kind" | "taskTitle" | "text" | "readings" | "photoIds">;

/** What was reported: the readings, the words, where it was found, and the photos. */
export function ProblemView({ problem }: { problem: Content }) {
  const t = useT();
  const { kind, taskTitle, text, readings, photoIds } = problem;
  return (
    <View className="gap-1.5">
      {kind === "broken" && (
        <Text variant="label" tone="danger">
          {t("flags.reason.broken")}
        </Text>
      )}
      {readings.map((reading) => (
        <ReadingLine key={reading.step.id} reading={reading} />
      ))}
      {text ? <Text selectable>{text}</Text> : null}
      {!text && kind === "reported" && <Text tone="muted">{t("problem.noWords")}</Text>}
      {taskTitle ? (
        <Text variant="small" tone="muted">
          {t("problem.foundAt", { title: taskTitle })}
        </Text>
      ) : null}
      <PhotoRow photos={numberedPhotos(photoIds)} />
    </View>
  );
}

type Ending = Pick<Problem, "closedAt" | "closedByName" | "closingNote" | "wasRepaired">;

/** How a problem ended. Draws nothing while it is open. */
export function ProblemEnding({ problem }: { problem: Ending }) {
  const t = useT();
  const timeThen = useTimeThen();
  const { closedAt, closedByName, closingNote, wasRepaired } = problem;
  if (!closedAt) return null;
  const when = timeThen(closedAt);
  const name = shownName(closedByName ?? t("history.aManager"));
  return (
    <View>
      <Text variant="label" tone="success">
        {wasRepaired ? t("problem.fixed", { when }) : t("problem.closedBy", { name, when })}
      </Text>
      {closingNote ? <Text selectable>{closingNote}</Text> : null}
    </View>
  );
}
