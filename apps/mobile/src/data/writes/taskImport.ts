import type { ImportQuery } from "@shiftpoints/contract";

import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { managerWrite } from "./managerWrite";

/** How a file is to be read, where it does not say so itself. */
export type ImportChoices = Omit<ImportQuery, "save">;
export type ImportSource = { bytes: ArrayBuffer; choices: ImportChoices };

const requestFor = ({ bytes, choices }: ImportSource, save: "true" | "false") => ({
  ...requestTo("POST /tasks/import", { query: { ...choices, save }, body: new Uint8Array() }),
  // axios sends a buffer as it is, on phones too.
  body: bytes,
});

export const previewImport = async (workspace: Workspace, source: ImportSource) =>
  (await workspace.send(requestFor(source, "false"))).data;

export const saveImport = (workspace: Workspace, source: ImportSource) =>
  managerWrite(workspace, requestFor(source, "true"));
