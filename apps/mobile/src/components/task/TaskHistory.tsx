import type { Task, TaskEvent } from "@shiftpoints/contract";
import { useState } from "react";

import { causeOf } from "../../data/http/apiError";
import { usePresent } from "../../hooks/SessionContext";
import { useTaskHistory } from "../../hooks/useTaskHistory";
import { useTimeThen } from "../../hooks/useTimeThen";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { Card } from "../common/layout/Card";
import { ProofView } from "../common/proof/ProofView";
import { Heading, Text } from "../common/text/Text";
import { describeEvent } from "./describeEvent";

type Props = { task: Pick<Task, "id" | "updatedAt"> & Partial<Pick<Task, "reopenedAt">> };

function EventLines({ event }: { event: TaskEvent }) {
  useT();
  const { headline, when, details } = describeEvent(event, usePresent(), useTimeThen());
  return (
    <View role="listitem">
      <Text variant="strong">{headline}</Text>
      <Text variant="small" tone="muted">
        {when}
      </Text>
      {details ? (
        <Text variant="small" selectable>
          {details}
        </Text>
      ) : null}
      {event.steps && (
        <View className="mt-1.5">
          <ProofView proof={event} />
        </View>
      )}
    </View>
  );
}

function Events({ task }: Props) {
  const t = useT();
  const { events, error, isFetching, retry } = useTaskHistory(task);
  return (
    <View className="gap-2">
      <Heading>{t("history.title")}</Heading>
      <Card className="gap-3">
        {events && (
          <View role="list" className="gap-3">
            {events.map((event, index) => (
              // biome-ignore lint/suspicious/noArrayIndexKey: a history only grows at its end
              <EventLines key={index} event={event} />
            ))}
          </View>
        )}
        {error ? (
          <>
            <Text tone="muted">{t("history.notLoaded", { cause: causeOf(error) })}</Text>
            <Button
              kind="secondary"
              label={t("common.retry")}
              isBusy={isFetching}
              onPress={retry}
            />
          </>
        ) : (
          !events && <Text tone="muted">{t("history.loading")}</Text>
        )}
      </Card>
    </View>
  );
}

/** It costs a request, so it waits for a tap, unless a reopening may have cleared a note. */
export function TaskHistory({ task }: Props) {
  const t = useT();
  const [isAskedFor, setIsAskedFor] = useState(false);
  if (isAskedFor || task.reopenedAt) return <Events task={task} />;
  return <Button kind="quiet" label={t("history.show")} onPress={() => setIsAskedFor(true)} />;
}
