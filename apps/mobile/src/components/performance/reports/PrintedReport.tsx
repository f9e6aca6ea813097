import type { TeamReport } from "@shiftpoints/contract";

/** `lines` stand under the title. */
export type PrintedReportProps = { report: TeamReport; title: string; lines: string[] };

/** A phone shares the file instead. */
export const PrintedReport = (_: PrintedReportProps) => null;
