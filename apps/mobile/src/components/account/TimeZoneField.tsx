import { isTimeZone, timeAt } from "@shiftpoints/rules";
import { useState } from "react";

import { session } from "../../data/session/appSession";
import { clockTime } from "../../strings/format";
import { useT } from "../../strings/useT";
import { PickerField } from "../common/form/PickerField";
import { SearchPicker } from "../common/form/SearchPicker";
import type { Option } from "../common/form/searchOptions";
import { loadZoneOptions, zoneLabel } from "./timeZones";

type Props = { value: string; error?: string; onChange: (zone: string) => void };

export function TimeZoneField({ value, error, onChange }: Props) {
  const t = useT();
  const [list, setList] = useState<{ options?: Option[]; error?: string }>({});
  const open = () =>
    loadZoneOptions().then(
      (options) => setList({ options }),
      () => setList({ error: t("account.zonesNotLoaded") }),
    );

  return (
    <>
      <PickerField
        label={t("account.timeZone")}
        shown={value ? zoneLabel(value) : t("account.chooseZone")}
        isEmpty={!value}
        hint={
          isTimeZone(value)
            ? t("account.timeZoneHint", { time: clockTime(timeAt(session.now(), value)) })
            : undefined
        }
        error={list.error ?? error}
        onPress={open}
      />
      {list.options && (
        <SearchPicker
          title={t("account.timeZone")}
          placeholder={t("account.searchZone")}
          options={list.options}
          value={value}
          onChange={onChange}
          onClose={() => setList({})}
        />
      )}
    </>
  );
}
