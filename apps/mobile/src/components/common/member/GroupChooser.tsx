import ChevronDown from "@lucide/icons/icons/chevron-down";
import Network from "@lucide/icons/icons/network";
import { NO_GROUP } from "@shiftpoints/contract";
import { useState } from "react";

import { useAtWork } from "../../../hooks/SessionContext";
import { useChosenGroup } from "../../../hooks/useChosenGroup";
import { useT } from "../../../strings/useT";
import { Icon } from "../base/Icon";
import { Pressable } from "../base/Pressable";
import { choiceClass } from "../form/ChoiceChips";
import { Text } from "../text/Text";
import { GroupPicker } from "./GroupField";

/** Says which group the screens show, and changes that. Draws nothing where there is no choice. */
export function GroupChooser() {
  const t = useT();
  const { workspace, oversight } = useAtWork();
  const { choice, name } = useChosenGroup();
  const [isOpen, setIsOpen] = useState(false);
  if (!oversight.hasChoice) return null;

  const all = t(oversight.isManager ? "groups.all" : "groups.allLed");
  return (
    <>
      <Pressable
        role="button"
        aria-label={t("groups.showing", { name: name ?? all })}
        onPress={() => setIsOpen(true)}
        className={`self-start ${choiceClass(choice !== undefined)}`}
      >
        <Icon glyph={Network} color="ink" />
        <Text variant="strong" className="min-w-0 shrink">
          {name ?? all}
        </Text>
        <Icon glyph={ChevronDown} />
      </Pressable>
      {isOpen && (
        <GroupPicker
          title={t("groups.show")}
          marked={choice}
          unset={{ label: all, onChoose: () => workspace.chosenGroup.set(null) }}
          offersNone={oversight.isManager}
          onChange={(groupId) => workspace.chosenGroup.set(groupId ?? NO_GROUP)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
