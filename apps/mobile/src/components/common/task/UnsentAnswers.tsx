import type { ComponentProps } from "react";

import type { Answer } from "../../../data/proof/answers";
import { useSignedIn } from "../../../hooks/SessionContext";
import { t } from "../../../strings/i18n";
import { useT } from "../../../strings/useT";
import { numberedPhotos, PhotoRow } from "../proof/PhotoRow";
import { Text } from "../text/Text";

function describeAnswer({ step: { kind, label, unit }, typed = "" }: Answer) {
  if (kind === "check") return t("answers.done", { label });
  if (kind === "photo") return t("answers.photo", { label });
  return t("answers.reading", { label, reading: [typed.trim(), unit].filter(Boolean).join(" ") });
}

/** Only a member's app shows photos. */
function Thumbnails(props: ComponentProps<typeof PhotoRow>) {
  return useSignedIn().status === "atWork" ? <PhotoRow {...props} /> : null;
}

/** The photos of an unfinished or a refused report, for its card. */
export function UnsentPhotos({ ids }: { ids: string[] }) {
  useT();
  return <Thumbnails photos={numberedPhotos(ids)} />;
}

/** The answers of a draft or of refused work, for its card. */
export function UnsentAnswers({ answers }: { answers: Answer[] }) {
  useT();
  const photos = answers.flatMap(({ photoId: id, step }) =>
    id ? { key: step.id, id, label: step.label } : [],
  );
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
