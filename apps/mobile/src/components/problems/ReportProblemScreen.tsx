import X from "@lucide/icons/icons/x";
import type { GroupId, TaskId } from "@shiftpoints/contract";
import { waitingSharedTicks } from "@shiftpoints/pending-actions";
import { useState } from "react";

import type { Workspace } from "../../data/session/workspace";
import { daysOf } from "../../data/weeks/week";
import { useAtWork, useWorkspace } from "../../hooks/SessionContext";
import { useProblemDraft } from "../../hooks/useOwnProblems";
import { useT } from "../../strings/useT";
import type { RouteProps } from "../common/base/routes";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button, IconButton } from "../common/control/Button";
import { ChoiceChips } from "../common/form/ChoiceChips";
import { NoteInput } from "../common/form/NoteField";
import { shieldScreen } from "../common/gesture/TapShield";
import { Screen } from "../common/layout/Screen";
import { CameraButton } from "../common/proof/CameraButton";
import { numberedPhotos, PhotoRow } from "../common/proof/PhotoRow";
import { showToast } from "../common/sheet/Toast";
import { Text } from "../common/text/Text";

/** A draft still names a task that has left the phone. */
function findTask({ weeks, lists, account }: Workspace, taskId: TaskId | undefined) {
  const days = Object.values(weeks.getState()).flatMap(daysOf);
  const { undone, done } = lists.getState();
  const ticked = waitingSharedTicks(account.queue.list()).map(({ sharedTask }) => sharedTask);
  const inDrafts = account.proofDrafts.list().flatMap(({ task }) => task ?? []);
  return [...days.flatMap(({ tasks }) => tasks), ...undone, ...done, ...ticked, ...inDrafts].find(
    ({ id }) => id === taskId,
  );
}

function DraftPhotos({ ids, onRemove }: { ids: string[]; onRemove: (id: string) => void }) {
  const t = useT();
  return (
    <View className="flex-row flex-wrap gap-2">
      {numberedPhotos(ids).map((photo, place) => (
        <View key={photo.key} className="flex-row">
          <PhotoRow photos={[photo]} />
          <IconButton
            glyph={X}
            name={t("ownProblems.removePhoto", { number: place + 1 })}
            onPress={() => onRemove(photo.id)}
          />
        </View>
      ))}
    </View>
  );
}

/** Only someone who has several groups is asked. Unanswered, the leads of all of them are told. */
function WhereField({ value, onChange }: { value?: GroupId; onChange: (id: GroupId) => void }) {
  const t = useT();
  const { groups, groupIds, leadGroupIds } = useAtWork().membership;
  const choices = groups
    .filter(({ id }) => groupIds.includes(id) || leadGroupIds.includes(id))
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ id, name }) => ({ value: id, label: name }));
  if (choices.length < 2) return null;
  return (
    <ChoiceChips
      label={t("groups.where")}
      choices={choices}
      value={value ?? ""}
      onChange={onChange}
    />
  );
}

export function ReportProblemScreen({ route, navigation }: RouteProps<"ReportProblem">) {
  const t = useT();
  const workspace = useWorkspace();
  // Kept, so that what she is writing stays in view if the task is taken from her meanwhile.
  const [task] = useState(() => findTask(workspace, route.params?.taskId));
  const draft = useProblemDraft(task);

  function removePhoto(id: string) {
    // The next photo moves under her finger.
    shieldScreen();
    draft.removePhoto(id);
  }

  async function send() {
    if (!(await draft.report())) return;
    showToast(t("ownProblems.saved"));
    // A double tap must neither go back twice, nor land on "Mark complete".
    shieldScreen();
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      <Banner message={draft.error} />
      <Button label={t("ownProblems.send")} onPress={send} />
    </>
  );

  return (
    <Screen title={t("ownProblems.report")} footer={footer}>
      {task && <Text tone="muted">{t("problem.foundAt", { title: task.title })}</Text>}
      {!task && <WhereField value={draft.groupId} onChange={draft.setGroup} />}
      <NoteInput
        label={t("ownProblems.question")}
        hint={t("ownProblems.questionHint")}
        error={draft.fieldError}
        text={draft.text}
        onChange={draft.setText}
      />
      {draft.canAddPhoto && (
        <CameraButton
          label={t(draft.photoIds.length > 0 ? "ownProblems.anotherPhoto" : "steps.takePhoto")}
          attempt={draft.camera}
          onPress={draft.takePhoto}
        />
      )}
      {draft.photoIds.length > 0 && <DraftPhotos ids={draft.photoIds} onRemove={removePhoto} />}
      <Button
        kind="quiet"
        label={t("ownProblems.title")}
        onPress={() => navigation.navigate("MyProblems")}
      />
    </Screen>
  );
}
