import { LIMITS, textLength } from "@shiftpoints/contract";
import { isolated, LANGUAGES, type Language } from "@shiftpoints/i18n";
import { useState } from "react";

import type { GroupChoice } from "../../../data/browse/oversight";
import { addMembers, createMemberIds } from "../../../data/writes/newMembers";
import { useOversight, useWorkspace } from "../../../hooks/SessionContext";
import { useChosenGroup } from "../../../hooks/useChosenGroup";
import { useTeam } from "../../../hooks/useTeam";
import { useWrite } from "../../../hooks/useWrite";
import { useT } from "../../../strings/useT";
import { confirm } from "../../common/sheet/ConfirmSheet";
import { showToast } from "../../common/sheet/Toast";
import { namesOfLines, repeatedNames } from "./typedNames";

export function useAddPeople() {
  const t = useT();
  const workspace = useWorkspace();
  const { members } = useTeam();
  const { run, isBusy, error } = useWrite();
  const [withIds] = useState(createMemberIds);
  const [typed, setTyped] = useState<Partial<Record<Language, string>>>({});
  const [chosenGroupId, setGroupId] = useState<GroupChoice | null | undefined>(
    useChosenGroup().choice,
  );
  // Another manager may have deleted it since.
  const groupId = useOversight().findGroup(chosenGroupId)?.id ?? null;
  const [wasTried, setWasTried] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  const people = LANGUAGES.flatMap((language) =>
    namesOfLines(typed[language] ?? "").map((displayName) => ({ displayName, language })),
  );
  const longest = LIMITS.displayName.max;
  const tooLong = people.filter(({ displayName }) => textLength(displayName) > longest);

  function countFault() {
    const most = LIMITS.peoplePerRequest;
    if (people.length > most) return t("slips.add.tooMany", { most });
    return people.length === 0 ? t("slips.add.none") : undefined;
  }

  const fieldOf = (language: Language) => ({
    value: typed[language] ?? "",
    onChangeText: (text: string) => setTyped((before) => ({ ...before, [language]: text })),
    error: tooLong.some((person) => person.language === language)
      ? t("slips.add.tooLong", { most: longest })
      : undefined,
  });

  async function save() {
    setWasTried(true);
    if (countFault() || tooLong.length > 0) return;
    const added = withIds(people);
    // A try whose answer was lost may have put these very people on the team.
    const others = members.filter(({ userId }) => !added.some(({ id }) => id === userId));
    const repeated = repeatedNames(
      added.map(({ displayName }) => displayName),
      others.map(({ displayName }) => displayName),
    );
    const question = {
      title: t("slips.add.namesakeQuestion"),
      message: t("slips.add.namesakeWarning", { names: repeated.map(isolated).join(", ") }),
    };
    if (repeated.length > 0 && !(await confirm(question))) return;
    await addMembers(workspace, added, groupId);
    showToast(t("slips.add.done", { count: added.length }));
    setIsSaved(true);
  }

  return {
    count: people.length,
    fieldOf,
    group: { value: groupId, onChange: setGroupId },
    save: () => run(save),
    isBusy,
    isSaved,
    error: (wasTried && countFault()) || error,
  };
}
