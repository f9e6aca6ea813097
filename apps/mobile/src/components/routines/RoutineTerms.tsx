import { LIMITS, type Member, type Routine } from "@shiftpoints/contract";
import { earliestOpenDate, NIGHT_ENDS } from "@shiftpoints/rules";

import { useOversight, usePresent } from "../../hooks/SessionContext";
import { clockTime, shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { ChoiceChips } from "../common/form/ChoiceChips";
import { DateField } from "../common/form/DateTimeFields";
import { FormField } from "../common/form/FormField";
import { SwitchRow } from "../common/form/SwitchRow";
import { useChosen } from "../common/form/useChosen";
import { BelowTheFold } from "../common/layout/BelowTheFold";
import { GroupField } from "../common/member/GroupField";
import { PeopleField } from "../common/member/PeopleField";
import { RepeatField } from "../common/plan/RepeatField";
import { LeftOut } from "./LeftOut";
import { NextDates } from "./NextDates";
import { MODES } from "./routineForm";
import { useNightWorkers } from "./useNightWorkers";
import type { RoutineEditorState } from "./useRoutineEditor";

type Props = { editor: RoutineEditorState; stored?: Routine; members: readonly Member[] };

/** A routine's name, people and dates. */
export function RoutineTerms({ editor, stored, members }: Props) {
  const t = useT();
  const { control, typed, people, group } = editor;
  const { groups, isManager } = useOversight();
  const present = usePresent();
  const assignees = useChosen(control, "assigneeIds");
  const pickedGroup = useChosen(control, "groupId");
  const mode = useChosen(control, "mode");
  const repeat = useChosen(control, "repeat");
  const from = useChosen(control, "from");
  const until = useChosen(control, "until");
  const applyFrom = useChosen(control, "applyFrom");
  const overnight = useChosen(control, "overnight");
  const nights = useNightWorkers(overnight, members, people.sharerOf);
  const waitsFor = stored?.appliesFrom && shortDate(stored.appliesFrom, present.today);
  const modes = MODES.filter((each) =>
    group.isOnlyForAnyone ? each === "anyone" : each !== "share" || (!stored && assignees.value),
  );
  const leadsNote = [t("sharedLists.unpaid"), group.isOnlyForAnyone && t("groups.onlyShared")];

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t("routines.form.name")}
        limit={LIMITS.routineName.max}
      />
      {groups.length > 0 && typed.mode !== "share" && (
        <SwitchRow
          label={t("groups.everyone")}
          hint={t("groups.everyoneHint")}
          value={assignees.value === null}
          onChange={(isOn) => assignees.onChange(isOn ? null : (stored?.peopleIds ?? []))}
        />
      )}
      {assignees.value && (
        <PeopleField
          label={t("routines.form.people")}
          options={people.options}
          chosen={assignees.value.map(people.sharerOf)}
          error={assignees.error}
          onChange={(userIds) => {
            assignees.onChange(userIds);
            nights.follow(userIds);
          }}
        />
      )}
      {(group.isAsked || pickedGroup.error) && (
        <GroupField {...pickedGroup} value={group.groupId} offersNone={!group.isNeeded} />
      )}
      {stored && !assignees.value && <LeftOut routine={stored} members={members} />}
      <ChoiceChips
        label={t("routines.form.mode")}
        hint={t(`routines.form.modeHints.${typed.mode}`)}
        choices={modes.map((value) => ({ value, label: t(`routines.form.modes.${value}`) }))}
        {...mode}
        value={typed.mode}
      />
      {typed.mode === "anyone" && !isManager && (
        <Banner tone="accent" message={leadsNote.filter(Boolean).join(" ")} />
      )}
      <RepeatField value={repeat.value} onChange={repeat.onChange} />
      <BelowTheFold>
        <DateField label={t("routines.form.from")} {...from} />
        <SwitchRow
          label={t("routines.form.ends")}
          value={until.value !== null}
          onChange={(ends) => until.onChange(ends ? "" : null)}
        />
        {until.value !== null && (
          <DateField
            label={t("routines.form.until")}
            min={from.value}
            {...until}
            value={until.value}
          />
        )}
        <SwitchRow
          label={t("task.night")}
          hint={t("team.form.overnightHint", { time: clockTime(NIGHT_ENDS) })}
          value={overnight.value}
          onChange={nights.setByHand}
        />
        {stored && (
          <DateField
            label={t("routines.form.applyFrom")}
            hint={waitsFor ? t("routines.form.waitingHint", { date: waitsFor }) : undefined}
            min={earliestOpenDate(stored.overnight && overnight.value, present)}
            {...applyFrom}
          />
        )}
        <NextDates typed={typed} id={stored?.id} groupId={group.groupId} members={members} />
      </BelowTheFold>
    </>
  );
}
