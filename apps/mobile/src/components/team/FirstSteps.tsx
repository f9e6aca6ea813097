import type { Member } from "@shiftpoints/contract";

import { routinesResource } from "../../data/writes/routines";
import { useResource } from "../../hooks/useResource";
import { t } from "../../strings/i18n";
import { Card } from "../common/Card";
import { Heading, Text } from "../common/Text";

/** What a company has yet to do to get going. Each step goes once it is done. */
export function FirstSteps({ members }: { members: readonly Member[] }) {
  const routines = useResource(routinesResource).data?.routines;
  const hasShifts = ({ shifts, laterPatterns }: Member) =>
    shifts.length > 0 || laterPatterns?.length;
  const steps = [
    members.length === 1 && t("people.firstSteps.invite"),
    !members.some(hasShifts) && t("people.firstSteps.shifts"),
    routines?.length === 0 && t("people.firstSteps.routine"),
  ].filter((step) => step !== false);
  if (members.length === 0 || steps.length === 0) return null;

  return (
    <Card className="gap-1">
      <Heading>{t("people.firstSteps.title")}</Heading>
      {steps.map((step) => (
        <Text key={step} variant="small" tone="muted">
          {step}
        </Text>
      ))}
    </Card>
  );
}
