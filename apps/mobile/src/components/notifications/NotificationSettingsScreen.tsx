import { localTime } from "@shiftpoints/contract";
import { type LocalTime, WEEKLY_SUMMARY_TIME } from "@shiftpoints/rules";
import { useState } from "react";

import { clockTime } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { TimeField } from "../common/form/DateTimeFields";
import { SwitchRow } from "../common/form/SwitchRow";
import { Card } from "../common/layout/Card";
import { Screen } from "../common/layout/Screen";
import { PermissionBanner } from "../common/permission/PermissionBanner";
import { NotLoaded } from "../common/refresh/NotLoaded";
import { Heading, Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";
import { type Setting, useNotificationSettings } from "./useNotificationSettings";

function MorningTime({ time, onChange }: { time: LocalTime; onChange: (time: LocalTime) => void }) {
  const t = useT();
  // A browser reports a half-typed time too. It stays in the field and is not saved.
  const [unfinished, setUnfinished] = useState<string>();
  return (
    <TimeField
      label={t("notifications.setting.morningTime")}
      hint={t("notifications.hint.morningTime")}
      error={
        unfinished === undefined
          ? undefined
          : t("notifications.timeUnfinished", { time: clockTime(time) })
      }
      value={unfinished ?? time}
      onChange={(typed) => {
        const isWhole = localTime.safeParse(typed).success;
        setUnfinished(isWhole ? undefined : typed);
        if (isWhole) onChange(typed);
      }}
    />
  );
}

export function NotificationSettingsScreen() {
  const t = useT();
  const { prefs, change, isBlocked, mayBeLate, allowExactTiming, error, retry } =
    useNotificationSettings();
  // In large text the long word would break in the middle.
  const title = t(useLargeText() ? "notifications.shortTitle" : "notifications.title");

  const toggle = (name: Exclude<Setting, "morningTime">) => (
    <SwitchRow
      label={t(`notifications.setting.${name}`)}
      hint={t(`notifications.hint.${name}`, { time: clockTime(WEEKLY_SUMMARY_TIME) })}
      value={prefs?.[name] === true}
      onChange={(isOn) => change(name, isOn)}
    />
  );

  return (
    <Screen title={title}>
      {isBlocked && <PermissionBanner message={t("notifications.denied")} />}
      {mayBeLate && (
        <Banner tone="accent" message={t("notifications.late")}>
          <Button
            kind="secondary"
            label={t("notifications.allowExact")}
            onPress={allowExactTiming}
          />
        </Banner>
      )}
      {prefs ? (
        <>
          <Card className="gap-3">
            <Heading>{t("notifications.reminders")}</Heading>
            {toggle("morning")}
            <MorningTime
              time={prefs.morningTime}
              onChange={(time) => change("morningTime", time)}
            />
            {toggle("midShift")}
            {toggle("endShift")}
          </Card>
          <Card className="gap-3">
            <Heading>{t("notifications.updates")}</Heading>
            {toggle("completion")}
            {toggle("newTask")}
            {toggle("weeklySummary")}
          </Card>
          <Text variant="small" tone="muted">
            {t("notifications.savedAtOnce")}
          </Text>
        </>
      ) : (
        <NotLoaded error={error} onRetry={retry} />
      )}
    </Screen>
  );
}
