import ChevronRight from "@lucide/icons/icons/chevron-right";
import CircleCheck from "@lucide/icons/icons/circle-check";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { PressableCard } from "../common/layout/Card";
import { ReportProblemButton } from "../common/proof/ReportProblemButton";
import { Text } from "../common/text/Text";
import { useHasProblems, useUnseenEndings } from "./useHeldProblems";

/** Stays on Week until she has looked, since a notification may be denied, switched off or missed. */
export const ProblemNews = memo(function ProblemNews() {
  const t = useT();
  const navigation = useNavigation();
  const ended = useUnseenEndings();
  if (ended.length === 0) return null;
  const how = ended.every(({ wasRepaired }) => wasRepaired) ? "fixed" : "closed";
  return (
    <PressableCard
      onPress={() => navigation.navigate("MyProblems")}
      className="flex-row items-center gap-2 px-3 py-2"
    >
      <Icon glyph={CircleCheck} color="success" />
      <Text variant="label" className="flex-1">
        {t(`ownProblems.news.${how}`, { count: ended.length })}
      </Text>
      <Icon glyph={ChevronRight} />
    </PressableCard>
  );
});

export const ProblemLinks = memo(function ProblemLinks() {
  const t = useT();
  const navigation = useNavigation();
  const hasProblems = useHasProblems();
  return (
    <View className="gap-1 pt-2">
      <ReportProblemButton />
      {hasProblems && (
        <Button
          kind="quiet"
          label={t("ownProblems.title")}
          onPress={() => navigation.navigate("MyProblems")}
        />
      )}
    </View>
  );
});
