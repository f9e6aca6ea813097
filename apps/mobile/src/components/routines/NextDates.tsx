import type { GroupId, Member, RoutineId } from "@shiftpoints/contract";
import { laterOf, nextRoutineDates } from "@shiftpoints/rules";
import { skipToken, useQuery } from "@tanstack/react-query";

import { causeOf } from "../../data/http/apiError";
import { previewRoutine } from "../../data/writes/routines";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { dateOrElse } from "../common/base/routes";
import { View } from "../common/base/View";
import { isDate } from "../common/form/typedTimes";
import { Card } from "../common/layout/Card";
import { describeRule } from "../common/plan/describeRule";
import { readRepeat } from "../common/plan/typedRepeat";
import { Text } from "../common/text/Text";
import { namesOf } from "./describeRoutine";
import type { TypedRoutine } from "./routineForm";

const SHOWN_DATES = 7;

/** The form's dates, once they make sense. */
function calendarOf({ repeat: typed, from, until }: TypedRoutine) {
  const repeat = readRepeat(typed).data;
  const areDates = [from, until ?? from].every(isDate);
  return repeat && areDates ? { repeat, from, until } : undefined;
}

type Props = {
  typed: TypedRoutine;
  id?: RoutineId;
  groupId?: GroupId | null;
  members: readonly Member[];
};

/** The rule in words and its next dates. Only the server knows who gets each, and if today has tasks. */
export function NextDates({ typed, id, groupId, members }: Props) {
  const t = useT();
  const workspace = useWorkspace();
  const today = useToday();
  const { assigneeIds, mode, overnight } = typed;
  const calendar = calendarOf(typed);
  const applyFrom = laterOf(dateOrElse(typed.applyFrom, today), today);
  const datesByRule = calendar ? nextRoutineDates(calendar, applyFrom, SHOWN_DATES) : [];

  const hasPeople = assigneeIds ? assigneeIds.length > 0 : Boolean(groupId);
  const canAsk = calendar && datesByRule.length > 0 && hasPeople;
  const request = canAsk && {
    ...calendar,
    id,
    applyFrom,
    assigneeIds: assigneeIds ?? [],
    groupId,
    mode: mode === "share" ? "each" : mode,
    overnight,
    // Tasks that are shared out have no times yet.
    items:
      mode === "share"
        ? []
        : typed.items.map(({ id, start, durationMin }) => ({ id, start, durationMin })),
  };
  const { data: answered, error } = useQuery(
    {
      queryKey: ["routinePreview", request],
      queryFn: request ? () => previewRoutine(workspace, request) : skipToken,
      gcTime: 0,
    },
    workspace.browsed.client,
  );
  if (!calendar) return null;
  const dates = answered?.map(({ date }) => date) ?? datesByRule;

  return (
    <Card role="group" aria-label={t("routines.form.nextDates")} className="gap-1.5">
      <Text variant="strong">{describeRule(calendar, today)}</Text>
      {dates.length === 0 && <Text tone="danger">{t("routines.form.noDates")}</Text>}
      {dates.map((date) => {
        const who = answered?.find((each) => each.date === date)?.assigneeIds;
        return (
          <View key={date} className="flex-row flex-wrap justify-between gap-x-4">
            <Text variant="small">{shortDate(date, today)}</Text>
            {who && (
              <Text variant="small" tone={who.length > 0 ? "muted" : "danger"} className="shrink">
                {namesOf(who, members)}
              </Text>
            )}
          </View>
        );
      })}
      {datesByRule[0] === today && (
        <Text variant="small" tone="muted">
          {t("routines.skipsEnded")}
        </Text>
      )}
      {error && (
        <Text variant="small" tone="muted">
          {t("routines.form.whoUnknown", { cause: causeOf(error) })}
        </Text>
      )}
    </Card>
  );
}
