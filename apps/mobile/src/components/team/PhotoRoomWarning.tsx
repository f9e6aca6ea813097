import { useNavigation } from "@react-navigation/native";
import type { Team } from "@shiftpoints/contract";

import { fileSize } from "../../strings/fileSize";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";

export function PhotoRoomWarning({ photos }: { photos: Team["photos"] }) {
  const t = useT();
  const navigation = useNavigation();
  if (!photos?.warning) return null;

  const { warning, usedBytes, quotaBytes } = photos;
  const sizes = { used: fileSize(usedBytes), quota: fileSize(quotaBytes) };
  return (
    <Banner
      tone={warning === "nearly_full" ? "accent" : "danger"}
      message={t(`photoRoom.warning.${warning}`, sizes)}
    >
      {warning !== "disk_full" && (
        <Button
          kind="secondary"
          label={t("photoRoom.choose")}
          onPress={() => navigation.navigate("Company")}
        />
      )}
    </Banner>
  );
}
