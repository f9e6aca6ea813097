import { useWrite } from "../../../hooks/useWrite";
import { useT } from "../../../strings/useT";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { Sheet } from "../sheet/Sheet";
import { Text } from "../text/Text";
import { ShareCard, type ShownShare } from "./ShareCard";

/** What is shown is what `save` sends, whatever arrives from the server meanwhile. */
export type Proposal = {
  /** The date, or the rule in words. */
  when: string;
  note?: string;
  shares: ShownShare[];
  overnight: boolean;
  saveLabel: string;
  save: () => Promise<unknown>;
};

/** Who would get what, before anything is saved. */
export function PreviewSheet({ proposal, onClose }: { proposal: Proposal; onClose: () => void }) {
  const t = useT();
  const { when, note, shares, overnight, saveLabel, save } = proposal;
  const { run, isBusy, error } = useWrite();
  const footer = (
    <>
      <Banner message={error} />
      <Button label={saveLabel} isBusy={isBusy} onPress={() => run(save)} />
      <Button kind="secondary" label={t("common.cancel")} isDisabled={isBusy} onPress={onClose} />
    </>
  );
  return (
    <Sheet footer={footer} title={t("plan.preview")} onClose={() => isBusy || onClose()}>
      <Text>{when}</Text>
      <Banner tone="accent" message={note} />
      {shares.map((share) => (
        <ShareCard key={share.person.userId} {...share} overnight={overnight} />
      ))}
    </Sheet>
  );
}
