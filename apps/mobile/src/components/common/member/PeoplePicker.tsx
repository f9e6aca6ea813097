import type { GroupId } from "@shiftpoints/contract";
import { type ComponentProps, useMemo, useState } from "react";

import { isInChoice } from "../../../data/browse/oversight";
import { useChosenGroup } from "../../../hooks/useChosenGroup";
import { useT } from "../../../strings/useT";
import { CONTENT_WIDTH } from "../../../theme/theme";
import { View } from "../base/View";
import { Button } from "../control/Button";
import { SearchPicker } from "../form/SearchPicker";
import type { Option } from "../form/searchOptions";
import { Text } from "../text/Text";
import { faceOfOption } from "./Face";

/** One without `groupIds` is listed whichever group is chosen. */
export type PersonOption<Value extends string> = Option<Value> & { groupIds?: readonly GroupId[] };

type Props<Value extends string> = Omit<
  ComponentProps<typeof SearchPicker<Value>>,
  "options" | "placeholder" | "pictureOf"
> & { options: readonly PersonOption<Value>[] };

/** The chosen group's people, with a way to the others, since one site may borrow from another. */
export function PeoplePicker<Value extends string>({ options, header, ...picker }: Props<Value>) {
  const t = useT();
  const { choice, name = "" } = useChosenGroup();
  const [showsEveryone, setShowsEveryone] = useState(false);
  const [pickedAtFirst] = useState([picker.value].flat());

  const listed = useMemo(
    () =>
      options.filter(
        ({ value, groupIds }) =>
          showsEveryone ||
          !groupIds ||
          isInChoice(choice, groupIds) ||
          pickedAtFirst.includes(value),
      ),
    [options, showsEveryone, choice, pickedAtFirst],
  );

  return (
    <SearchPicker
      {...picker}
      placeholder={t("team.form.searchAssignee")}
      options={listed}
      pictureOf={faceOfOption}
      header={
        <>
          {header}
          {listed.length < options.length && (
            <View
              className={`flex-row flex-wrap items-center justify-between border-b border-line pl-4 pr-2 ${CONTENT_WIDTH}`}
            >
              <Text tone="muted" className="max-w-full">
                {t("groups.showing", { name })}
              </Text>
              <Button
                kind="quiet"
                label={t("groups.showEveryone")}
                onPress={() => setShowsEveryone(true)}
              />
            </View>
          )}
        </>
      }
    />
  );
}
