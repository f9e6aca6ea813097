import type { InviteCode } from "@shiftpoints/contract";
import { setStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { View } from "react-native";

import { shareText } from "../../device/share";
import { useAtWork, useToday } from "../../hooks/SessionContext";
import { moment } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { useAnnouncement } from "../common/useAnnouncement";
import { useLargeText } from "../common/useLargeText";

export function InviteSheet({ invite, onClose }: { invite: InviteCode; onClose: () => void }) {
  const { company } = useAtWork();
  const { code, maxUses } = invite;
  const when = moment(Date.parse(invite.expiresAt), company.timeZone, useToday());
  const message = t("team.invite.message", { company: company.name, code, when });

  // A toast would lie under the sheet, so the button says it.
  const [outcome, setOutcome] = useState<"copied" | "failed">();
  const isCopied = outcome === "copied";
  useAnnouncement(isCopied ? t("team.invite.copied") : undefined);
  const fail = () => setOutcome("failed");
  const copy = () =>
    setStringAsync(code).then((isDone) => setOutcome(isDone ? "copied" : "failed"), fail);

  return (
    <Sheet title={t("team.invite.title")} onClose={onClose}>
      <View className="items-center rounded-card bg-accent-tint py-5">
        <Text selectable variant={useLargeText() ? "heading" : "title"} className="tracking-widest">
          {code}
        </Text>
      </View>
      <Text tone="muted">{t("team.invite.terms", { when, count: maxUses })}</Text>
      <Banner message={outcome === "failed" ? t("team.invite.notPassedOn") : undefined} />
      <Button
        glyph={isCopied ? Check : Copy}
        label={t(isCopied ? "team.invite.copied" : "team.invite.copy")}
        onPress={copy}
      />
      {shareText && (
        <Button
          kind="secondary"
          glyph={Share2}
          label={t("team.invite.share")}
          onPress={() => shareText?.(message).catch(fail)}
        />
      )}
      <Button kind="secondary" label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
