import { t } from "../../../strings/i18n";
import { showToast } from "../sheet/Toast";

/** Says how many of the tasks that were sent have changed, and how many were skipped. */
export function tellOutcome(
  outcome: "reassigned" | "handedOn" | "moved" | "deleted",
  sent: readonly unknown[],
  { skipped }: { skipped: unknown[] },
) {
  showToast(
    t(`plan.select.${outcome}`, { count: sent.length - skipped.length }),
    skipped.length > 0 ? t("plan.select.skipped", { count: skipped.length }) : undefined,
  );
}
