import { type Instant, zoneAt } from "@shiftpoints/rules";

import { moment } from "../strings/format";
import { useT } from "../strings/useT";
import { useAtWork, useToday } from "./SessionContext";

/** Words an instant of the record by the zone that the company had then. */
export function useTimeThen(): (at: Instant) => string {
  useT();
  const { company } = useAtWork();
  const today = useToday();
  return (at) => moment(Date.parse(at), zoneAt(at, company), today);
}
