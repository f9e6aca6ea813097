import Award from "@lucide/icons/icons/award";
import CircleCheck from "@lucide/icons/icons/circle-check";
import TrendingUp from "@lucide/icons/icons/trending-up";
import { useEffect } from "react";
import { create } from "zustand";

import { Icon } from "../components/common/base/Icon";
import { useAnnouncement } from "../components/common/base/useAnnouncement";
import { View } from "../components/common/base/View";
import { SlideUp } from "../components/common/sheet/SlideUp";
import { Text } from "../components/common/text/Text";
import { type Achievement, watchAchievements } from "../data/session/achievements";
import type { SessionState } from "../data/session/session";
import { t } from "../strings/i18n";
import { useT } from "../strings/useT";
import { CONTENT_WIDTH } from "../theme/theme";

const SHOWN_MS = 3000;
const GLYPHS = { day: CircleCheck, badge: Award, level: TrendingUp };

/** The moment on the screen, and then those that wait their turn. */
const useMoments = create<readonly Achievement[]>(() => []);

/** Gathers the signed-in member's achievements for `MomentHost`. */
export function useAchievements(state: SessionState) {
  const workspace = state.status === "atWork" ? state.workspace : null;
  useEffect(() => {
    if (!workspace) return;
    const stop = watchAchievements(workspace, (achieved) =>
      useMoments.setState((waiting) => [...waiting, achieved], true),
    );
    return () => {
      stop();
      useMoments.setState([], true);
    };
  }, [workspace]);
}

function describe(achieved: Achievement): string {
  if (achieved.kind === "day") return t("profile.moment.day", { count: achieved.tasks });
  if (achieved.kind === "badge") return t("profile.moment.badge", { name: achieved.name });
  return t("profile.moment.level", { level: achieved.level });
}

/** Gives each achievement a brief moment, one after the other. */
export function MomentHost() {
  useT();
  const achieved = useMoments(([first]) => first);
  const words = achieved && describe(achieved);
  useAnnouncement(words);

  useEffect(() => {
    if (!achieved) return;
    const timer = setTimeout(() => useMoments.setState((all) => all.slice(1), true), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [achieved]);

  return (
    <View aria-live="polite" className={`items-center px-4 ${CONTENT_WIDTH}`}>
      {achieved && (
        <SlideUp key={words}>
          <View className="my-1 flex-row items-center gap-2 rounded-card border border-success bg-success-tint px-4 py-2">
            <Icon glyph={GLYPHS[achieved.kind]} color="success" size={24} />
            <Text variant="strong" tone="success" className="shrink">
              {words}
            </Text>
          </View>
        </SlideUp>
      )}
    </View>
  );
}
