import { PAGES } from "@shiftpoints/contract";
import { useState } from "react";

import { useServerLink } from "../../hooks/useConnection";
import { useT } from "../../strings/useT";
import { Button } from "../common/control/Button";
import { TextField } from "../common/form/TextField";
import { Text } from "../common/text/Text";

/** A camera never opens the web app on an iPhone's home screen, where her unsent work may be. */
export function PastedLinkForm({ onToken }: { onToken: (token: string) => void }) {
  const t = useT();
  const linkStart = useServerLink(PAGES.signInLink(""));
  const [pasted, setPasted] = useState("");
  const [wasTried, setWasTried] = useState(false);
  // With the whole address, so that a token goes to no server but its own.
  const token = pasted.split(linkStart)[1]?.match(/^[\w-]+/)?.[0];
  const submit = () => (token ? onToken(token) : setWasTried(true));

  return (
    <>
      <Text>{t("slips.link.howTo")}</Text>
      <TextField
        label={t("slips.link.paste")}
        value={pasted}
        onChangeText={setPasted}
        error={wasTried && !token ? t("slips.link.notALink") : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label={t("slips.link.open")} onPress={submit} />
    </>
  );
}
