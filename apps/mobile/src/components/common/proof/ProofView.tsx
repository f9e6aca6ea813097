import { isolated } from "@shiftpoints/contract";
import { answerTo, isOutOfRange, type Proof, type Reading, type Step } from "@shiftpoints/rules";

import { compareWithRange, describeReading } from "../../../strings/describeReading";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Text } from "../text/Text";
import { PhotoRow } from "./PhotoRow";

const LINE = "flex-row flex-wrap items-baseline justify-between gap-x-3";

export function ReadingLine({ reading }: { reading: Reading }) {
  useT();
  const isBad = isOutOfRange(reading.step, reading.value);
  const comparison = compareWithRange(reading);
  return (
    <View className={LINE}>
      <Text variant="label" tone={isBad ? "danger" : "ink"} className="max-w-full" selectable>
        {describeReading(reading)}
      </Text>
      {comparison ? (
        <Text variant="small" tone={isBad ? "danger" : "muted"} className="max-w-full">
          {comparison}
        </Text>
      ) : null}
    </View>
  );
}

function StepLine({ step, results }: { step: Step } & Pick<Proof, "results">) {
  const t = useT();
  const answer = answerTo(step, results);
  if (answer?.value !== undefined) return <ReadingLine reading={{ step, value: answer.value }} />;
  return (
    <View className={LINE}>
      <Text variant="small" className="max-w-full" selectable>
        {step.label}
      </Text>
      <Text variant="small" tone={answer ? "success" : "accent"}>
        {t(answer ? "proof.ticked" : "proof.unanswered")}
      </Text>
    </View>
  );
}

type Props = {
  /** A completed task, a flag or an event. */
  proof: Partial<Proof>;
  /** For a list of tasks: the ticked steps share two lines. */
  isBrief?: boolean;
};

/** Finished work's steps with their answers, to read. Draws nothing if it had no steps. */
export function ProofView({ proof: { steps = [], results = [] }, isBrief }: Props) {
  const t = useT();
  if (steps.length === 0) return null;
  if (results.length === 0) {
    return (
      <View>
        <Text variant="label" tone="accent">
          {t("proof.none")}
        </Text>
        <Text variant="small" tone="muted">
          {t("proof.noneHint", { count: steps.length })}
        </Text>
      </View>
    );
  }

  const photos = steps.flatMap((step) => {
    const id = answerTo(step, results)?.photoId;
    return id ? { key: step.id, id, label: step.label } : [];
  });
  const folded = isBrief ? steps.filter((step) => answerTo(step, results)?.done) : [];
  const listed = steps.filter(
    (step) => !folded.includes(step) && !answerTo(step, results)?.photoId,
  );
  return (
    <View className="gap-1.5">
      {folded.length > 0 && (
        <Text variant="small" tone="muted" numberOfLines={2}>
          {t("proof.tickedList", {
            count: folded.length,
            labels: folded.map(({ label }) => isolated(label)).join(", "),
          })}
        </Text>
      )}
      {listed.map((step) => (
        <StepLine key={step.id} step={step} results={results} />
      ))}
      <PhotoRow photos={photos} hasCaptions />
    </View>
  );
}
