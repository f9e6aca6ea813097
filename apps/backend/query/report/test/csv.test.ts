import { presentAt } from "@shiftpoints/rules";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";

import { unguardFormula } from "../../../lib/formulaGuard";
import { csvPieces } from "../csv";
import { ABOUT_COLUMNS, reportTable } from "../reportTable";

const RANGE = { from: "2027-01-01", to: "2027-01-31" };

/** The line of a report whose first two cells both hold this text. */
async function lineWith(text: string) {
  const header = ["name", "title", ...ABOUT_COLUMNS];
  const table = reportTable(header, [[[text, text]]], RANGE, presentAt(Date.UTC(2027, 0), "UTC"));
  const pieces = csvPieces(table);
  await pieces.next();
  return (await pieces.next()).value;
}

test.each([
  ["Ann;=1+1;", "Ann;'=1+1;"],
  ["Bring:\n- towels", "Bring:\n'- towels"],
  ["Room 101-120, a+b@example.com", "Room 101-120, a+b@example.com"],
])("%j is exported as %j", async (text, cell) => {
  expect(await lineWith(text)).toContain(cell);
});

test("no separator makes a formula of any text, and the text comes back as it was", async () => {
  const anyText = fc.string({ unit: fc.constantFrom(..."'\"=+-@,;|\t\r\n a") });
  async function staysText(text) {
    const line = await lineWith(text);
    for (const piece of line.split(/[,;|\t\r\n]/)) expect(piece).not.toMatch(/^[" ]*[-=+@]/);
    const [cells] = Papa.parse(line, { delimiter: ",", newline: "\r\n" }).data;
    expect(cells.slice(0, 2).map(unguardFormula)).toEqual([text, text]);
  }
  await fc.assert(fc.asyncProperty(anyText, staysText), { seed: 23, numRuns: 1000 });
});
