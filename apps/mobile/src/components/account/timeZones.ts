import { compareText, isTimeZone } from "@shiftpoints/rules";
import { getCalendars } from "expo-localization";

import { dotted } from "../../strings/format";
import { t } from "../../strings/i18n";
import type { Option } from "../common/form/searchOptions";

export const zoneLabel = (zone: string) => zone.replace(/_/g, " ");

/** The phone's own zone, or "" if it has no named one. */
export function phoneZone(): string {
  const zone = getCalendars()[0].timeZone;
  return zone && isTimeZone(zone) ? zone : "";
}

/** The phone's zone, then all others. Hermes cannot list them, so a list is loaded on demand. */
export async function loadZoneOptions(): Promise<Option[]> {
  const { default: zones } = await import("@vvo/tzdb/raw-time-zones.json");
  const listed: Option[] = zones.map((zone) => ({
    value: zone.name,
    label: zoneLabel(zone.name),
    detail: dotted(zone.countryName, zone.mainCities.join(", ")),
    keywords: [zone.alternativeName, zone.abbreviation, zone.continentName, ...zone.group].join(
      " ",
    ),
  }));
  listed.push({ value: "UTC", label: "UTC", detail: t("account.utc") });
  listed.sort((a, b) => compareText(a.value, b.value));

  const own = phoneZone();
  if (!own) return listed;
  const known = listed.find(({ value }) => value === own);
  const keywords = dotted(known?.detail, known?.keywords);
  return [
    { value: own, label: zoneLabel(own), detail: t("account.phoneZone"), keywords },
    ...listed.filter((option) => option !== known),
  ];
}
