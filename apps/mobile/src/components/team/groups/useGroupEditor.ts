import { type Group, groupRequest, type Member, type UserId } from "@shiftpoints/contract";
import { difference, union, xor } from "es-toolkit/array";
import { useEffect, useState } from "react";

import { isRefusal } from "../../../data/http/apiError";
import { changeGroup, createGroupAdder, deleteGroup } from "../../../data/writes/groups";
import { useWorkspace } from "../../../hooks/SessionContext";
import { useWrite } from "../../../hooks/useWrite";
import { useT } from "../../../strings/useT";
import { useApiForm } from "../../common/form/useApiForm";
import { useLeaveGuard } from "../../common/form/useLeaveGuard";
import { confirm } from "../../common/sheet/ConfirmSheet";
import { showToast } from "../../common/sheet/Toast";

/** Her ticks, laid over the stored list, so that she puts out nobody who has joined meanwhile. */
function usePicks(team: readonly Member[], storedIds: UserId[] = []) {
  const [ticks, setTicks] = useState<{ on: UserId[]; off: UserId[] }>({ on: [], off: [] });
  const goneIds = team.filter(({ active }) => !active).map(({ userId }) => userId);
  const ids = union(difference(storedIds, ticks.off), difference(ticks.on, goneIds));
  return {
    ids,
    isEdited: xor(ids, storedIds).length > 0,
    set: (userIds: UserId[], isOn: boolean) =>
      setTicks(({ on, off }) =>
        isOn
          ? { on: union(on, userIds), off: difference(off, userIds) }
          : { on: difference(on, userIds), off: union(off, userIds) },
      ),
  };
}

export type Picks = ReturnType<typeof usePicks>;

/** `stored` is the group as last heard of, and may change while she edits. Without it, a new one. */
export function useGroupEditor(team: readonly Member[], stored?: Group) {
  const t = useT();
  const workspace = useWorkspace();
  const storedName = stored?.name ?? "";
  const { form, control, submitWith, ...saving } = useApiForm(groupRequest, { name: storedName });
  useEffect(() => form.reset({ name: storedName }, { keepDirtyValues: true }), [form, storedName]);
  const isRenamed = form.formState.dirtyFields.name === true;
  const people = usePicks(team, stored?.memberIds);
  const leads = usePicks(team, stored?.leadIds);
  const { leaveSaved } = useLeaveGuard(isRenamed || people.isEdited || leads.isEdited);
  const [add] = useState(() => createGroupAdder(workspace));
  const [wasStale, setWasStale] = useState(false);
  const deleting = useWrite();

  const save = submitWith(async ({ name }) => {
    const values = {
      name,
      memberIds: people.isEdited ? people.ids : undefined,
      leadIds: leads.isEdited ? leads.ids : undefined,
    };
    setWasStale(false);
    try {
      await (stored ? changeGroup(workspace, stored, values) : add([values]));
    } catch (error) {
      if (isRefusal(error, 409) && error.code === "group_changed") return setWasStale(true);
      throw error;
    }
    showToast(t("groups.form.saved", { name }));
    leaveSaved();
  });

  async function remove({ id, name }: Group) {
    const title = t("groups.remove.question", { name });
    if (!(await confirm({ title, message: t("groups.remove.warning") }))) return;
    await deleting.run(async () => {
      await deleteGroup(workspace, id);
      showToast(t("groups.remove.done", { name }));
      leaveSaved();
    });
  }

  return {
    control,
    people,
    leads,
    save,
    remove,
    isSaving: saving.isBusy,
    isDeleting: deleting.isBusy,
    saveError: wasStale ? t("groups.form.stale") : saving.error,
    deleteError: deleting.error,
  };
}
