import type { Member } from "@shiftpoints/contract";
import { useStore } from "zustand";

import { routinesResource } from "../../data/writes/routines";
import { useWorkspace } from "../../hooks/SessionContext";
import { useResource } from "../../hooks/useResource";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { Card } from "../common/layout/Card";
import { Heading, Text } from "../common/text/Text";

/** What a company has yet to do to get going. Each step goes once it is done, or all on Hide. */
export function FirstSteps({ members }: { members: readonly Member[] }) {
  const t = useT();
  const { hidesFirstSteps } = useWorkspace();
  const isHidden = useStore(hidesFirstSteps.store);
  const routines = useResource(routinesResource).data?.routines;
  const hasShifts = ({ shifts, laterPatterns }: Member) =>
    shifts.length > 0 || laterPatterns?.length;
  const steps = [
    members.length === 1 && t("people.firstSteps.invite"),
    !members.some(hasShifts) && t("people.firstSteps.shifts"),
    routines?.length === 0 && t("people.firstSteps.routine"),
  ].filter((step) => step !== false);
  if (isHidden || members.length === 0 || steps.length === 0) return null;

  return (
    <Card className="gap-1">
      <View className="-mr-2 -mt-3 flex-row flex-wrap items-center justify-between">
        <Heading>{t("people.firstSteps.title")}</Heading>
        <Button
          kind="quiet"
          label={t("people.firstSteps.hide")}
          name={t("people.firstSteps.hideNamed")}
          onPress={() => hidesFirstSteps.set(true)}
        />
      </View>
      {steps.map((step) => (
        <Text key={step} variant="small" tone="muted">
          {step}
        </Text>
      ))}
    </Card>
  );
}
