import { addDays } from "./calendar";
import type { Present } from "./deadline";
import { isAvailable, type Rota, rotaOn } from "./rota";
import { type GroupedWork, groupsOfWork, mayChangeWork, type Standing } from "./scope";
import { shiftSpan } from "./shift";

/**
 * Whether one of her shifts is running, last night's too. Someone who works without shifts is there
 * all day, unless she is away or off. The rota must cover today and yesterday.
 */
export function isAtWorkNow(rota: Rota, { now, today, zone }: Present): boolean {
  const isOnShift = [addDays(today, -1), today]
    .flatMap((date) => rotaOn(date, rota).shifts.map((shift) => shiftSpan(date, shift, zone)))
    .some(({ startsAt, endsAt }) => startsAt <= now && now < endsAt);
  return isOnShift || (!rotaOn(today, rota).shift && isAvailable(today, { active: true, rota }));
}

/**
 * Who hears of a flag, a problem or work to check: its groups' leads, and the managers too if none
 * of those is at work. `people` leaves out its author, and only a lead needs a rota.
 */
export function whoIsTold<Person extends Standing & { rota: Rota | null }>(
  work: GroupedWork,
  people: readonly Person[],
  present: Present,
): Person[] {
  const groupIds = groupsOfWork(work);
  const leads = people.filter(
    (person) =>
      person.leadGroupIds.some((id) => groupIds.includes(id)) && mayChangeWork(person, work),
  );
  if (leads.some(({ rota }) => rota && isAtWorkNow(rota, present))) return leads;
  return people.filter((person) => person.role === "manager" || leads.includes(person));
}
