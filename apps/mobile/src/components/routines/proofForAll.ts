import { type AskedProof, alreadyHas, changesTo } from "../../data/writes/taskDetails";
import { t } from "../../strings/i18n";
import { describeProof } from "../common/plan/describeProof";
import { firstFew } from "../common/plan/tellOutcome";
import type { DraftItem } from "./routineForm";

/** An item that has these steps already keeps their ids, so that its tasks are not rewritten. */
export const withProof = (items: DraftItem[], asked: AskedProof): DraftItem[] =>
  items.map((item) => ({ ...item, ...changesTo(item, asked) }));

/** The question to ask first, if any of the items would lose steps or a switch of its own. */
export function questionBeforeReplacing(items: DraftItem[], asked: AskedProof) {
  const losers = items.filter(
    (item) =>
      (item.steps.length > 0 && !alreadyHas(item, { steps: asked.steps })) ||
      (item.notBefore && !asked.notBefore) ||
      (item.needsCheck && !asked.needsCheck),
  );
  if (losers.length === 0) return undefined;
  const lost = losers.map((item) =>
    t("stepEditor.all.has", { title: item.title, proof: describeProof(item) }),
  );
  return {
    title: t("stepEditor.all.question", { count: losers.length }),
    message: t("stepEditor.all.warning", {
      now: firstFew(lost),
      next: describeProof(asked) || t("stepEditor.none"),
    }),
  };
}
