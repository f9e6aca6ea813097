import { read, utils } from "@e965/xlsx";
import { unescape as unescapeHtml } from "es-toolkit/string";

import { createKitchen } from "../../../feature/task/test/kitchen";

export const WEEK = "from=2027-01-04&to=2027-01-10";

/** What a reader sees of some HTML, on one line. */
export const textOf = (markup: string) =>
  unescapeHtml(markup.replace(/<\/?(b|bdi)>/g, "").replace(/<[^>]*>/g, " "))
    .replace(/\s+/g, " ")
    .trim();

/** The kitchen, with ways to read its log. */
export async function createLogKitchen(api) {
  const kitchen = await createKitchen(api);
  const fileOf = (format, query) => api.ok(kitchen.maria, `GET /reports/log.${format}?${query}`);
  const page = async (query = WEEK) => String(await fileOf("html", query));
  return {
    ...kitchen,
    page,
    /** The text of each row of the page. */
    async printed(query = WEEK) {
      const [, body] = (await page(query)).split(/<\/?tbody>/);
      return (body.match(/<tr>.*?<\/tr>/gs) ?? []).map(textOf);
    },
    /** The workbook's rows by heading, as a spreadsheet shows them. */
    async rows(query = WEEK) {
      const [sheet] = Object.values(read(await fileOf("xlsx", query)).Sheets);
      return utils.sheet_to_json(sheet, { raw: false });
    },
  };
}
