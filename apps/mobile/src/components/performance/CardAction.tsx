import { type ReactNode, useState } from "react";

import { useT } from "../../strings/useT";
import { type Glyph, Icon } from "../common/base/Icon";
import { Pressable } from "../common/base/Pressable";
import { Button } from "../common/control/Button";
import { Sheet } from "../common/sheet/Sheet";
import { Text } from "../common/text/Text";

type Props = { glyph: Glyph; label: string; title?: string; children: ReactNode };

/** The last row of a card. It opens its children in a sheet. */
export function CardAction({ glyph, label, title = label, children }: Props) {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setIsOpen(true)}
        className="-mx-4 -mb-4 min-h-12 flex-row items-center gap-2 border-t border-line px-4 py-2 active:opacity-60"
      >
        <Icon glyph={glyph} size={16} color="accent-ink" />
        <Text variant="label" tone="accent" className="shrink">
          {label}
        </Text>
      </Pressable>
      {isOpen && (
        <Sheet title={title} onClose={close}>
          {children}
          <Button kind="secondary" label={t("performance.close")} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
