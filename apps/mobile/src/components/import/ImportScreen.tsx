import Download from "@lucide/icons/icons/download";
import FileUp from "@lucide/icons/icons/file-up";

import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { TextField } from "../common/form/TextField";
import { Screen } from "../common/layout/Screen";
import { TaskGroupField } from "../common/plan/TaskGroupField";
import { Text } from "../common/text/Text";
import { ColumnChoices } from "./ColumnChoices";
import { FileChoices } from "./FileChoices";
import { ImportPreview } from "./ImportPreview";
import { useImport } from "./useImport";

export function ImportScreen() {
  const t = useT();
  const { pasted, preview, choices, group, isOutdated, isBusy, error, ...actions } = useImport();
  const count = !isOutdated && preview?.found.errors.length === 0 ? preview.found.tasks.length : 0;
  const canCheck = !preview && pasted.trim() !== "";

  const footer = (error || count > 0 || canCheck || isOutdated) && (
    <>
      <Banner message={error} />
      {canCheck && (
        <Button label={t("taskImport.check")} isBusy={isBusy} onPress={actions.checkPasted} />
      )}
      {isOutdated && (
        <Button label={t("taskImport.check")} isBusy={isBusy} onPress={() => actions.choose({})} />
      )}
      {count > 0 && (
        <Button label={t("taskImport.save", { count })} isBusy={isBusy} onPress={actions.save} />
      )}
    </>
  );

  return (
    <Screen title={t("taskImport.title")} footer={footer}>
      <Text variant="small" tone="muted">
        {t("taskImport.hint")}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          glyph={FileUp}
          label={t("taskImport.chooseFile")}
          isBusy={isBusy && !canCheck && !preview}
          onPress={actions.chooseFile}
          className="max-w-full grow"
        />
        <Button
          kind="secondary"
          glyph={Download}
          label={t("taskImport.sample")}
          onPress={actions.shareSample}
          className="max-w-full grow"
        />
      </View>
      <TextField
        label={t("taskImport.paste")}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted}
        onChangeText={actions.paste}
      />
      {preview && (
        <ImportPreview
          name={preview.name}
          found={preview.found}
          onDateOrder={(dateOrder) => actions.choose({ dateOrder })}
        >
          <TaskGroupField {...group} />
          <FileChoices found={preview.found} choices={choices} onChoose={actions.choose} />
          <ColumnChoices
            found={preview.found}
            choices={choices}
            onChoose={actions.choose}
            onType={actions.type}
          />
        </ImportPreview>
      )}
    </Screen>
  );
}
