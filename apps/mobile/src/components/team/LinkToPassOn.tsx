import Check from "@lucide/icons/icons/check";
import Copy from "@lucide/icons/icons/copy";
import Share2 from "@lucide/icons/icons/share-2";
import { setStringAsync } from "expo-clipboard";
import { useState } from "react";

import { leadsToThisDevice } from "../../data/http/serverAddress";
import { shareText } from "../../device/share";
import { useT } from "../../strings/useT";
import { useAnnouncement } from "../common/base/useAnnouncement";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Text } from "../common/text/Text";
import { QrCode } from "./QrCode";

type Props = {
  link: string;
  /** What Share sends. It holds the link. */
  message: string;
  /** An invite's code, for someone who types it. */
  code?: string;
};

/** A link as a QR code and as text, with ways to copy and share it. */
export function LinkToPassOn({ link, message, code }: Props) {
  const t = useT();
  // A toast would lie under the sheet, so the button says it.
  const [copied, setCopied] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(copied && t("team.invite.copied"));
  const fail = () => setHasFailed(true);

  async function copy(text: string) {
    const isDone = await setStringAsync(text).catch(() => false);
    setCopied(isDone ? text : undefined);
    setHasFailed(!isDone);
  }

  const copyButton = (text: string, label: string) => (
    <Button
      kind={text === link ? "primary" : "secondary"}
      glyph={copied === text ? Check : Copy}
      label={copied === text ? t("team.invite.copied") : label}
      onPress={() => copy(text)}
      className="max-w-full grow"
    />
  );

  return (
    <>
      <QrCode value={link} name={t("people.link.qrCode")} />
      <Text selectable variant="small" tone="muted" className="text-center">
        {link}
      </Text>
      {leadsToThisDevice(link) && <Banner tone="accent" message={t("people.link.onlyHere")} />}
      <Banner message={hasFailed ? t("team.invite.notPassedOn") : undefined} />
      <View className="flex-row flex-wrap gap-2">
        {copyButton(link, t("people.link.copy"))}
        {code ? copyButton(code, t("team.invite.copy")) : null}
        {shareText && (
          <Button
            kind="secondary"
            glyph={Share2}
            label={t("team.invite.share")}
            onPress={() => shareText?.(message).catch(fail)}
            className="max-w-full grow"
          />
        )}
      </View>
    </>
  );
}
