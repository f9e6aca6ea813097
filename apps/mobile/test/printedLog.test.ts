import { disk } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { printFetchedPage } from "../src/device/printer";

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

const printPage = (page) =>
  printFetchedPage("log.html", async () => disk.set("cache/log.html", Buffer.from(page)));

test("a small page goes to the printer, and a large one to the share sheet", async () => {
  await printPage("<p>3 °C</p>");
  await printPage("x".repeat(6_000_000));

  expect(printAsync.mock.calls).toEqual([[{ html: "<p>3 °C</p>" }]]);
  expect(shareAsync.mock.calls).toEqual([
    ["cache/log.html", { mimeType: "text/html", UTI: "public.html" }],
  ]);
});
