import { figure } from "./format";
import { t } from "./i18n";

/** "0.4 MB", "820 MB" or "4.9 GB". Rounded down, so that room that is left never reads as full. */
export function fileSize(bytes: number): string {
  if (bytes >= 1e9) return t("photoRoom.gigabytes", { size: figure(Math.floor(bytes / 1e8) / 10) });
  if (bytes >= 1e7) return t("photoRoom.megabytes", { size: figure(Math.floor(bytes / 1e6)) });
  const tenths = bytes === 0 ? 0 : Math.max(1, Math.floor(bytes / 1e5));
  return t("photoRoom.megabytes", { size: figure(tenths / 10) });
}
