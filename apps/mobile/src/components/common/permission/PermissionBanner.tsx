import { useT } from "../../../strings/useT";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { openSettings } from "./systemSettings";

/** Says what a denied permission prevents, and leads to where it can be given. */
export function PermissionBanner({ message }: { message: string }) {
  const t = useT();
  return (
    <Banner tone="accent" message={message}>
      <Button kind="secondary" label={t("profile.openSettings")} onPress={() => openSettings()} />
    </Banner>
  );
}
