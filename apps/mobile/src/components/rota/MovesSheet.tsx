import { useToday } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Sheet } from "../common/sheet/Sheet";
import { movesTitle, moveText } from "../common/shift/describeMoves";
import { Text } from "../common/text/Text";
import type { DayChanging, Proposal } from "./useDayChange";

type Props = { name: string; proposal: Proposal; change: DayChanging; onClose: () => void };

/** Says what routine work a change moves, before it is saved. */
export function MovesSheet({ name, proposal: { cause, moves }, change, onClose }: Props) {
  const t = useT();
  const today = useToday();
  return (
    <Sheet title={movesTitle(name, moves)} onClose={onClose}>
      <Text tone="muted">{cause}</Text>
      {moves.map((move) => (
        <Text
          key={`${move.routineId} ${move.taker?.userId}`}
          variant="strong"
          tone={move.taker ? "ink" : "danger"}
        >
          {moveText(move, today)}
        </Text>
      ))}
      <Text variant="small" tone="muted">
        {t(moves.every((move) => move.taker) ? "rota.moves.later" : "rota.moves.cover")}
      </Text>
      <Banner message={change.error} />
      <Button label={t("common.confirm")} isBusy={change.isBusy} onPress={change.accept} />
      <Button kind="secondary" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
