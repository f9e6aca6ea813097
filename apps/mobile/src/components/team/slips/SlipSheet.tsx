import Printer from "@lucide/icons/icons/printer";

import { useWrite } from "../../../hooks/useWrite";
import { useT } from "../../../strings/useT";
import { Banner } from "../../common/control/Banner";
import { Button } from "../../common/control/Button";
import { Sheet } from "../../common/sheet/Sheet";
import { Text } from "../../common/text/Text";
import { LinkToPassOn } from "../LinkToPassOn";
import type { Slip } from "./slipsHtml";

type Props = { slip: Slip; onPrint: (slips: Slip[]) => Promise<void>; onClose: () => void };

/** A sign-in code on the manager's screen, for its owner to scan. */
export function SlipSheet({ slip, onPrint, onClose }: Props) {
  const t = useT();
  const { run, error } = useWrite();
  const { name } = slip;
  return (
    <Sheet title={t("slips.code.title", { name })} onClose={onClose}>
      <Text variant="strong">{slip.howTo}</Text>
      <Text variant="small" tone="muted">
        {slip.terms}
      </Text>
      <LinkToPassOn link={slip.link} message={slip.message} />
      <Text variant="small" tone="muted">
        {t("slips.code.terms", { name })}
      </Text>
      <Banner message={error} />
      <Button
        kind="secondary"
        glyph={Printer}
        label={t("slips.code.print")}
        onPress={() => run(() => onPrint([slip]))}
      />
      <Button kind="secondary" label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
