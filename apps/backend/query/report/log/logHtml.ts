import type { Formats, Language, Translate } from "@shiftpoints/i18n";
import { type LocalDate, type Step, toInstant } from "@shiftpoints/rules";
import { html, raw } from "hono/html";

import type { PhotoKey } from "../../../infra/photos/photoFiles";
import { type Moment, momentOf, OUTCOMES, type Outcome } from "./logEntries";
import type { LogAnswer, LogLine } from "./logLine";
import { LOG_STYLE } from "./logStyle";
import type { Log } from "./readLog";

// `html` escapes every value. Beyond that, the page can run nothing and load nothing.
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** As "today", it makes every date show its year. */
const NO_TODAY = "0000-01-01";

const COLUMN_WIDTHS = { due: 13, task: 20, outcome: 23, steps: 44 };
const COLUMNS = Object.keys(COLUMN_WIDTHS) as (keyof typeof COLUMN_WIDTHS)[];

type Writer = {
  language: Language;
  t: Translate;
  formats: Formats;
  /** Gives nothing if the file is not there. */
  readPicture: (photo: PhotoKey) => Promise<Buffer | null>;
};

type Page = Writer & { log: Log };

const dayText = (date: LocalDate, { formats }: Page) =>
  formats.dateRange({ from: date, to: date }, NO_TODAY);

/** It names its zone if that is not the one at the head of the page. */
function momentText({ date, time, zone }: Moment, page: Page) {
  const text = `${dayText(date, page)}, ${page.formats.time(time)}`;
  return zone === page.log.present.zone ? text : `${text} (${zone})`;
}

const amountText = (value: number, { unit }: Step, { formats }: Page) =>
  [formats.exactNumber(value), unit].filter(Boolean).join("\u00a0");

function rangeText(step: Step, page: Page) {
  const [min, max] = [step.min, step.max].map(
    (end) => end !== undefined && amountText(end, step, page),
  );
  if (min && max) return page.t("log.between", { min, max });
  if (min) return page.t("log.atLeast", { min });
  return max && page.t("log.atMost", { max });
}

function answerHtml(answer: LogAnswer, page: Page) {
  const { step, says } = answer;
  const words = page.t(`log.answer.${says}`);
  if (!("value" in answer)) return html`<p><bdi>${step.label}</bdi>: ${words}</p>`;

  const amount = amountText(answer.value, step, page);
  const reading = html`<bdi>${step.label}</bdi>: <b><bdi>${amount}</bdi></b> ${rangeText(step, page)}`;
  return says === "outOfRange"
    ? html`<p class="out">${reading}<br>${words}</p>`
    : html`<p>${reading}</p>`;
}

async function stepsHtml({ answers, note }: LogLine, page: Page) {
  const lines = [];
  const figures = [];
  for (const answer of answers) {
    const { step, says } = answer;
    const picture = says === "photo" && (await page.readPicture(answer.photo));
    if (picture) {
      const source = raw(`data:image/jpeg;base64,${picture.toString("base64")}`);
      const caption = html`<figcaption><bdi>${step.label}</bdi></figcaption>`;
      figures.push(html`<figure><img alt="${step.label}" src="${source}">${caption}</figure>`);
    } else {
      lines.push(answerHtml(says === "photo" ? { step, says: "photoMissing" } : answer, page));
    }
  }
  return html`${lines}${note && html`<p>${page.t("log.note", { note })}</p>`}${figures}`;
}

function outcomeHtml({ outcome, name, doneAt, checks }: LogLine, page: Page) {
  const { t } = page;
  const words = t(`log.outcome.${outcome}`);
  const whoAndWhen = (who: string | null, at: Moment | null) =>
    html`${who && html`<br><bdi>${who}</bdi>`}${at && html`<br>${momentText(at, page)}`}`;
  return [
    html`<p>${outcome === "done" ? words : html`<b>${words}</b>`}${whoAndWhen(name, doneAt)}</p>`,
    checks.map(
      (check) =>
        html`<p>${t(check.passed ? "log.passed" : "log.failed")}${whoAndWhen(check.name, check.at)}</p>`,
    ),
  ];
}

async function rowHtml(line: LogLine, page: Page) {
  const group = page.log.extent.area.kind !== "group" && line.group;
  return html`<tr>
<td>${dayText(line.date, page)}<br>${line.start && page.formats.time(line.start)}</td>
<td><b><bdi>${line.title}</bdi></b><br><small><bdi>${line.type}</bdi>${group && html` · <bdi>${group}</bdi>`}</small></td>
<td>${outcomeHtml(line, page)}</td>
<td>${await stepsHtml(line, page)}</td>
</tr>
`;
}

/** The table's head is printed on every sheet, so it says whose log that is. */
function headHtml(page: Page) {
  const { t, formats, language, log } = page;
  const { companyName, typeName, extent, present } = log;
  const period = formats.dateRange(extent, NO_TODAY);
  const now = momentOf(toInstant(present.now), { timeZone: present.zone, earlierZones: [] });
  const groups = extent.groups.title;
  const whose = groups ? `${companyName} · ${groups}` : companyName;
  const title = t("log.title", { company: whose });
  const about = [
    t("log.period", { period }),
    extent.area.kind === "ungrouped"
      ? t("log.onlyUngrouped")
      : groups && t("log.onlyGroups", { groups }),
    typeName && t("log.onlyType", { type: typeName }),
    extent.onlyWithSteps && t("log.onlyWithSteps"),
    t("log.times", { zone: present.zone }),
  ];
  return html`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${title} · ${period}</title>
<style>${raw(LOG_STYLE)}</style>
</head>
<body>
<h1>${title}</h1>
${about.map((sentence) => sentence && html`<p>${sentence}</p>`)}
<table>
<colgroup>${COLUMNS.map((column) => html`<col style="width: ${COLUMN_WIDTHS[column]}%">`)}</colgroup>
<thead>
<tr><td colspan="${COLUMNS.length}"><bdi>${whose}</bdi> · ${period} · ${t("log.made", { when: momentText(now, page) })}</td></tr>
<tr>${COLUMNS.map((column) => html`<th scope="col">${t(`log.column.${column}`)}</th>`)}</tr>
</thead>
<tbody>
`;
}

type Totals = { outcomes: Partial<Record<Outcome, number>>; outOfRange: number };

/** Its last words show that no sheet is missing. */
function footHtml({ outcomes, outOfRange }: Totals, { t, formats }: Page) {
  const total = (words: string, count: number) =>
    html`<p>${words}: <b>${formats.number(count)}</b></p>`;
  const totals = OUTCOMES.flatMap((outcome) =>
    outcomes[outcome] ? [total(t(`log.outcome.${outcome}`), outcomes[outcome])] : [],
  );
  return html`</tbody>
</table>
<footer>
${totals.length > 0 ? [totals, total(t("log.badReadings"), outOfRange)] : html`<p>${t("log.empty")}</p>`}
<p>${t("log.end")}</p>
</footer>
</body>
</html>
`;
}

/** A page for printing that needs no other file. It holds one row's pictures at a time. */
export async function* logHtmlPieces(log: Log, writer: Writer) {
  const page = { ...writer, log };
  const totals: Totals = { outcomes: {}, outOfRange: 0 };
  yield String(await headHtml(page));
  for await (const lines of log.pages) {
    for (const line of lines) {
      totals.outcomes[line.outcome] = (totals.outcomes[line.outcome] ?? 0) + 1;
      totals.outOfRange += line.answers.filter(({ says }) => says === "outOfRange").length;
      yield String(await rowHtml(line, page));
    }
  }
  yield String(await footHtml(totals, page));
}
