import type { GroupId } from "@shiftpoints/contract";
import type { Translate } from "@shiftpoints/i18n";
import { companies } from "@shiftpoints/infra/schema";
import { eq } from "drizzle-orm";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { areaSql, type ScopedArea } from "../../lib/area";
import { byGroupName, namedGroups } from "../groupLines";

/** What a file says of groups. */
export type GroupNames = {
  /** What it is narrowed to. Nothing for a whole company. */
  title: string | undefined;
  /** Empty in a company that has never had a group, whose files have no column for one. */
  byId: Map<GroupId | null | undefined, string>;
};

export async function readGroupNames(
  db: Queryable,
  area: ScopedArea,
  t: Translate,
): Promise<GroupNames> {
  const { groups } = await db
    .select({ groups: namedGroups(areaSql(area)) })
    .from(companies)
    .where(eq(companies.id, area.companyId))
    .then(onlyRow);
  const byId = new Map(groups.sort(byGroupName).map(({ groupId, name }) => [groupId, name]));
  const names = [...byId.values()].join(", ");
  const titles = { company: undefined, ungrouped: t("exported.noGroup"), led: names, group: names };
  return { title: titles[area.kind], byId };
}
