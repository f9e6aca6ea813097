import CircleSlash from "@lucide/icons/icons/circle-slash";

import { useT } from "../../../strings/useT";
import { EmptyState } from "../control/EmptyState";
import { Screen } from "../layout/Screen";

/** Stands in place of a screen whose subject a lead may not see, or may not change. */
export function OutOfReach({ title, why }: { title?: string; why: "person" | "work" | "routine" }) {
  const t = useT();
  return (
    <Screen title={title ?? t("team.member.title")}>
      <EmptyState
        glyph={CircleSlash}
        title={t(`groups.outOfReach.${why}`)}
        hint={t("groups.outOfReach.hint")}
      />
    </Screen>
  );
}
