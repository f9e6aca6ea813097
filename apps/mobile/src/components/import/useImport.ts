import {
  type GroupId,
  IMPORT_COLUMNS,
  type Imported,
  LIMITS,
  type Member,
  NO_GROUP,
} from "@shiftpoints/contract";
import { addDays } from "@shiftpoints/rules";
import { isEqual } from "es-toolkit/predicate";
import { useState } from "react";

import {
  type ImportChoices,
  type ImportSource,
  previewImport,
  saveImport,
} from "../../data/writes/taskImport";
import { offeredTypes, taskTypesResource } from "../../data/writes/taskTypes";
import { teamResource } from "../../data/writes/team";
import { pickFile, shareCsv } from "../../device/files";
import { useAtWork } from "../../hooks/SessionContext";
import { useBrowsed, useResource } from "../../hooks/useResource";
import { useWrite } from "../../hooks/useWrite";
import { useT } from "../../strings/useT";
import { useLeaveGuard } from "../common/form/useLeaveGuard";
import { useGroupOfWork } from "../common/plan/useGroupOfWork";
import { showToast } from "../common/sheet/Toast";
import { changedChoices } from "./changedChoices";

type Preview = ImportSource & { name: string; found: Imported };

const quoted = (cell: string) => `"${cell.replaceAll('"', '""')}"`;

/** Reads a file or pasted cells, shows what they would do, and only then stores it. */
export function useImport() {
  const t = useT();
  const { user, workspace, oversight } = useAtWork();
  const types = useResource(taskTypesResource).data?.taskTypes;
  const write = useWrite();
  const [pasted, setPasted] = useState("");
  const [checked, setChecked] = useState<Preview & { whilePasted: string }>();
  // Typing outdates a preview, also one that is still on its way.
  const preview = checked?.whilePasted === pasted ? checked : undefined;
  const [choices, setChoices] = useState<ImportChoices>({});
  const [fileError, setFileError] = useState<string>();
  useLeaveGuard(pasted.trim() !== "");

  const members =
    useBrowsed(teamResource, { enabled: oversight.groups.length > 0 }).data?.members ?? [];
  const assigneeIds = new Set(preview?.found.tasks.map((task) => task.assigneeId));
  const people = members.filter(({ userId }) => assigneeIds.has(userId));
  const [pickedGroupId, setPickedGroupId] = useState<GroupId | null>();
  const { groupId } = useGroupOfWork({ isFile: true })(people, pickedGroupId);

  function run(work: () => Promise<unknown>) {
    setFileError(undefined);
    return write.run(work);
  }

  async function check(name: string, source: ImportSource) {
    const found = await previewImport(workspace, source);
    setChecked({ ...source, name, found, whilePasted: pasted });
  }

  async function checkNew(name: string, size: number, read: () => Promise<ArrayBuffer>) {
    setChecked(undefined);
    setChoices({});
    setPickedGroupId(undefined);
    if (size > LIMITS.bulkBodyBytes) setFileError(t("taskImport.tooLarge"));
    else await run(async () => check(name, { bytes: await read(), choices: {} }));
  }

  return {
    pasted,
    preview,
    choices,
    group: { isFile: true, people, picked: pickedGroupId, onPick: setPickedGroupId },
    /** Only what the preview shows can be saved, so a later choice needs another. */
    isOutdated: preview !== undefined && !isEqual(preview.choices, choices),
    isBusy: write.isBusy,
    error: fileError ?? write.error,

    paste(cells: string) {
      setPasted(cells);
      setFileError(undefined);
    },

    async chooseFile() {
      const file = await pickFile().catch(() => setFileError(t("taskImport.notOpened")));
      if (file) await checkNew(file.name, file.size, file.read);
    },

    checkPasted() {
      const { buffer } = new TextEncoder().encode(pasted);
      return checkNew(t("taskImport.pastedName"), buffer.byteLength, async () => buffer);
    },

    type: (change: ImportChoices) => setChoices(changedChoices(choices, change)),

    choose(change: ImportChoices) {
      const chosen = changedChoices(choices, change);
      setChoices(chosen);
      return preview && run(() => check(preview.name, { bytes: preview.bytes, choices: chosen }));
    },

    save: () =>
      preview &&
      run(async () => {
        const { tasks } = await saveImport(workspace, {
          bytes: preview.bytes,
          choices: { ...preview.choices, groupId: groupId === null ? NO_GROUP : groupId },
        });
        showToast(t("taskImport.done", { count: tasks.length }));
        setChecked(undefined);
        setPasted("");
      }),

    shareSample() {
      const tomorrow = addDays(workspace.today(), 1);
      const title = t("taskImport.sampleTitle");
      const isHers = ({ active, userId }: Member) => active && oversight.mayPlanFor(userId);
      const person = oversight.isManager ? user : (members.find(isHers) ?? user);
      const row = [
        person.email ?? person.displayName,
        title,
        tomorrow,
        "09:00",
        "30",
        "20",
        offeredTypes(types ?? [])[0]?.name ?? "",
        "",
        "no",
      ];
      // The byte-order mark tells Excel that it is UTF-8.
      const sample = `\uFEFF${IMPORT_COLUMNS.join(",")}\r\n${row.map(quoted).join(",")}\r\n`;
      return run(() => shareCsv("tasks-sample.csv", sample));
    },
  };
}
