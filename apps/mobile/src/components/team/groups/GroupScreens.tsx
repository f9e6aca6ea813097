import SearchX from "@lucide/icons/icons/search-x";
import { type Group, LIMITS } from "@shiftpoints/contract";
import { useState } from "react";

import { useWorkspace } from "../../../hooks/SessionContext";
import { useGroups } from "../../../hooks/useGroups";
import { useTeam } from "../../../hooks/useTeam";
import { useT } from "../../../strings/useT";
import type { RouteProps } from "../../common/base/routes";
import { Banner } from "../../common/control/Banner";
import { Button } from "../../common/control/Button";
import { EmptyState } from "../../common/control/EmptyState";
import { FormField } from "../../common/form/FormField";
import { Screen } from "../../common/layout/Screen";
import { NotLoaded } from "../../common/refresh/NotLoaded";
import { MembersField } from "./MembersField";
import { useGroupEditor } from "./useGroupEditor";

function GroupEditor({ title, stored }: { title: string; stored?: Group }) {
  const t = useT();
  const { refetchAll } = useWorkspace();
  const { live, members } = useTeam();
  const editor = useGroupEditor(members, stored);

  if (!live.data) {
    return (
      <Screen title={title}>
        <NotLoaded
          error={live.error}
          notDownloaded={t("team.notDownloaded")}
          onRetry={refetchAll}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <Banner message={editor.saveError} />
      <Button label={t("common.save")} isBusy={editor.isSaving} onPress={editor.save} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <FormField
        control={editor.control}
        name="name"
        label={t("groups.form.name")}
        limit={LIMITS.groupName.max}
        autoFocus={!stored}
        enterKeyHint="done"
      />
      <MembersField
        label={t("groups.form.people")}
        team={members}
        picks={editor.people}
        takesMany
      />
      <MembersField
        label={t("groups.form.leads")}
        hint={t("groups.form.leadsHint")}
        team={members}
        picks={editor.leads}
        likelyIds={editor.people.ids}
      />
      <Banner message={editor.deleteError} />
      {stored && (
        <Button
          kind="danger"
          label={t("groups.remove.action")}
          isBusy={editor.isDeleting}
          onPress={() => editor.remove(stored)}
        />
      )}
    </Screen>
  );
}

export function NewGroupScreen() {
  const t = useT();
  return <GroupEditor title={t("groups.create")} />;
}

export function EditGroupScreen({ route }: RouteProps<"EditGroup">) {
  const t = useT();
  const { id } = route.params;
  const { refetchAll } = useWorkspace();
  const { live, groups } = useGroups("always");
  const listed = groups.find((group) => group.id === id);
  // The form outlasts the group's deletion, so that it can say so and go back.
  const [group, setGroup] = useState(listed);
  if (listed && listed !== group) setGroup(listed);

  if (group?.id === id) return <GroupEditor key={id} title={t("groups.group")} stored={group} />;
  return (
    <Screen title={t("groups.group")}>
      {live.data && !live.error ? (
        <EmptyState glyph={SearchX} title={t("groups.gone")} />
      ) : (
        <NotLoaded
          error={live.error}
          notDownloaded={t("groups.notDownloaded")}
          onRetry={refetchAll}
        />
      )}
    </Screen>
  );
}
