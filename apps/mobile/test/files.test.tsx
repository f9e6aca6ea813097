import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { disk } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { backend, press, signIn, startApp } from "./setup";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("expo-file-system", () => {
  const disk = new Map();
  class File {
    constructor(...parts) {
      this.uri = parts.join("/");
      this.size = disk.get(this.uri)?.length;
    }
    write = async (content) => disk.set(this.uri, Buffer.from(content));
    arrayBuffer = async () => Uint8Array.from(disk.get(this.uri)).buffer;
  }
  return { disk, File, Paths: { cache: "cache" } };
});

test("a report goes to the share sheet, and a picked file is imported", async () => {
  const maria = await backend.createCompany();
  await backend.assign(maria, maria, { title: "Café" });
  await startApp();
  await signIn(maria);
  await press("Team", "tab");

  await press("Reports");
  await screen.findByText("Task types");
  await press("Tasks CSV");
  const shared = "cache/tasks-2027-01-04-to-2027-01-10.csv";
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(shared, expect.anything()));

  disk.set("picked", Buffer.from(disk.get(shared).toString().replace("2027-01-06", "2027-01-07")));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "picked", name: "tomorrow.csv" }] });
  await press("Back");
  await press("Import tasks");
  await press("Choose a file");
  await press("Import 1 task");

  await screen.findByText("1 task imported");
  expect((await backend.ok(maria, "GET /days/2027-01-07")).tasks).toMatchObject([
    { title: "Café" },
  ]);
});
