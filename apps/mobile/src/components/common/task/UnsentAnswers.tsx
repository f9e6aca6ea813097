import type { Answer } from "../../../data/proof/answers";
import { useSignedIn } from "../../../hooks/SessionContext";
import { t } from "../../../strings/i18n";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Text } from "../text/Text";
import { TaskPhoto } from "./TaskPhoto";

function describeAnswer({ step: { kind, label, unit }, typed = "" }: Answer) {
  if (kind === "check") return t("answers.done", { label });
  if (kind === "photo") return t("answers.photo", { label });
  return t("answers.reading", { label, reading: [typed.trim(), unit].filter(Boolean).join(" ") });
}

/** Only a member's app shows photos. */
export function Thumbnails({ photos }: { photos: { id: string; label: string }[] }) {
  if (useSignedIn().status !== "atWork" || photos.length === 0) return null;
  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      {photos.map(({ id, label }) => (
        <TaskPhoto key={id} id={id} label={label} />
      ))}
    </View>
  );
}

/** The answers of a draft or of refused work, for its card. */
export function UnsentAnswers({ answers }: { answers: Answer[] }) {
  useT();
  const photos = answers.flatMap(({ photoId: id, step }) => (id ? { id, label: step.label } : []));
  return (
    <>
      {answers.map((answer) => (
        <Text key={answer.step.id} variant="small" selectable>
          {describeAnswer(answer)}
        </Text>
      ))}
      <Thumbnails photos={photos} />
    </>
  );
}
