import { useState } from "react";

import type { Change } from "../../../data/weeks/weekChanges";
import { useToday, useWorkspace } from "../../../hooks/SessionContext";
import { moment } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { Pressable } from "../base/Pressable";
import { useAnnouncement } from "../base/useAnnouncement";
import { View } from "../base/View";
import { Text } from "../text/Text";
import { ChangesSheet } from "./ChangesSheet";
import { summarize } from "./describeFindings";
import type { Pull } from "./usePull";

/** How fresh a screen is, and what the last pull found. A tap on that names each change. */
export function Freshness({ fetchedAt, pull }: { fetchedAt: number | undefined; pull: Pull }) {
  const t = useT();
  const { zone } = useWorkspace();
  const today = useToday();
  const [opened, setOpened] = useState<Change[] | null>(null);
  const summary = pull.findings && summarize(pull.findings, today);
  const changes = pull.findings?.changes ?? [];
  useAnnouncement(summary);

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="small" tone="muted">
        {fetchedAt === undefined
          ? t("refresh.neverUpdated")
          : t("refresh.updated", { when: moment(fetchedAt, zone, today) })}
      </Text>
      <View role="status" className="shrink">
        {summary && changes.length > 0 ? (
          <Pressable
            role="button"
            aria-label={t("refresh.showChanges", { summary })}
            onPress={() => setOpened(changes)}
            // A full-size target that takes no more room than its line of text.
            className="-my-4 min-w-12 py-4 active:opacity-60"
          >
            <Text variant="label" tone="accent" className="underline">
              {summary}
            </Text>
          </Pressable>
        ) : (
          <Text variant="label" tone="accent">
            {pull.isRunning ? t("refresh.refreshing") : summary}
          </Text>
        )}
      </View>
      {opened && <ChangesSheet changes={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}
