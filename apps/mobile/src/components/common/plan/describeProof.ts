import type { AskedProof } from "../../../data/writes/taskDetails";
import { dotted } from "../../../strings/format";
import { t } from "../../../strings/i18n";

/** "3 steps · Needs a check". Empty for work that asks only for the tap. */
export const describeProof = ({ steps, notBefore, needsCheck }: Partial<AskedProof>): string =>
  dotted(
    steps?.length ? t("stepEditor.count", { count: steps.length }) : undefined,
    notBefore && t("field.notBefore"),
    needsCheck && t("field.needsCheck"),
  );
