import type { DateOrder } from "@shiftpoints/contract";

import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { managerWrite } from "./managerWrite";

export type ImportSource = { bytes: ArrayBuffer; dateOrder?: DateOrder };

const requestFor = ({ bytes, dateOrder }: ImportSource, save: "true" | "false") => ({
  ...requestTo("POST /tasks/import", { query: { save, dateOrder }, body: new Uint8Array() }),
  // axios sends a buffer as it is, on phones too.
  body: bytes,
});

export const previewImport = async (workspace: Workspace, source: ImportSource) =>
  (await workspace.send(requestFor(source, "false"))).data;

export const saveImport = (workspace: Workspace, source: ImportSource) =>
  managerWrite(workspace, requestFor(source, "true"));
