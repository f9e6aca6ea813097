import Check from "@lucide/icons/icons/check";
import SearchX from "@lucide/icons/icons/search-x";
import X from "@lucide/icons/icons/x";
import { isSubset } from "es-toolkit/array";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { Modal } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useT } from "../../../strings/useT";
import { CONTENT_WIDTH } from "../../../theme/theme";
import { Icon } from "../base/Icon";
import { Pressable } from "../base/Pressable";
import { useIsCovered } from "../base/useIsCovered";
import { View } from "../base/View";
import { Button, IconButton } from "../control/Button";
import { EmptyState } from "../control/EmptyState";
import { TapShield } from "../gesture/TapShield";
import { List } from "../layout/List";
import { AboveKeyboard } from "../layout/Scroll";
import { Heading, Text } from "../text/Text";
import { CheckRow } from "./CheckRow";
import { type Option, searchIn } from "./searchOptions";
import { TextField } from "./TextField";

function OptionRow(props: {
  option: Option;
  picture: ReactNode;
  isChosen: boolean;
  onPress: () => void;
}) {
  const { option, picture, isChosen, onPress } = props;
  return (
    <Pressable
      role="button"
      aria-current={isChosen}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 border-b border-line px-4 py-2 active:bg-line ${CONTENT_WIDTH}`}
    >
      {picture}
      <View className="flex-1">
        <Text variant="strong">{option.label}</Text>
        {option.detail ? (
          <Text variant="small" tone="muted">
            {option.detail}
          </Text>
        ) : null}
      </View>
      {isChosen && <Icon glyph={Check} color="accent-ink" />}
    </Pressable>
  );
}

function TickAll<Value extends string>(props: {
  values: Value[];
  ticked: readonly string[];
  onChange: (values: Value[], isOn: boolean) => void;
}) {
  const t = useT();
  const { values, ticked, onChange } = props;
  const areAllOn = isSubset(ticked, values);
  return (
    <View className={`items-end px-2 ${CONTENT_WIDTH}`}>
      <Button
        kind="quiet"
        label={t(areAllOn ? "common.untickAll" : "common.tickAll", { count: values.length })}
        onPress={() => onChange(values, !areAllOn)}
      />
    </View>
  );
}

type Props<Value extends string> = {
  title: string;
  /** What can be typed to search. */
  placeholder: string;
  options: readonly Option<Value>[];
  /** Draws what stands before an option's label. */
  pictureOf?: (option: Option) => ReactNode;
  /** With a list, each tap switches one option on or off, and the picker stays open. */
  value: string | readonly string[];
  onChange: (value: Value) => void;
  /** With a list: offers to switch at once all the options that the search has found. */
  onChangeAll?: (values: Value[], isOn: boolean) => void;
  onClose: () => void;
  /** Stands above the options, and scrolls with them. */
  header?: ReactElement;
  /** Stands in their place until they are known. */
  notLoaded?: ReactNode;
  /** A choice is saved with no question, so half of a double tap must not make one. */
  savesAtOnce?: boolean;
};

/** One of a long list, on a screen of its own. Mount it to open it. */
export function SearchPicker<Value extends string>(props: Props<Value>) {
  const t = useT();
  const { title, placeholder, options, pictureOf, value, onChange, onClose } = props;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const [typed, setTyped] = useState("");
  const search = useMemo(() => searchIn(options), [options]);

  const found = search(typed);
  const isMultiple = typeof value !== "string";

  function choose(option: Option<Value>) {
    onChange(option.value);
    onClose();
  }

  return (
    <Modal
      supportedOrientations={["portrait", "landscape"]}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <View
        className="relative flex-1 bg-ground"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <AboveKeyboard>
          <View className={`min-h-16 flex-row items-center gap-1 pl-1 pr-4 ${CONTENT_WIDTH}`}>
            {!isMultiple && <IconButton glyph={X} name={t("common.cancel")} onPress={onClose} />}
            <Heading variant="title" className={isMultiple ? "flex-1 pl-3" : "flex-1"}>
              {title}
            </Heading>
            {isMultiple && <Button label={t("common.done")} onPress={onClose} />}
          </View>
          <View className={`px-4 pb-2 ${CONTENT_WIDTH}`}>
            <TextField
              label={t("common.search")}
              placeholder={placeholder}
              inputMode="search"
              autoComplete="off"
              autoCorrect={false}
              value={typed}
              onChangeText={setTyped}
            />
          </View>
          {isMultiple && props.onChangeAll && found.length > 1 && (
            <TickAll
              values={found.map((option) => option.value)}
              ticked={value}
              onChange={props.onChangeAll}
            />
          )}
          <List
            rows={found}
            keyOf={(option) => option.value}
            draw={(item) =>
              isMultiple ? (
                <View className={`px-4 ${CONTENT_WIDTH}`}>
                  <CheckRow
                    label={item.label}
                    detail={item.detail}
                    picture={pictureOf?.(item)}
                    isChecked={value.includes(item.value)}
                    onToggle={() => onChange(item.value)}
                  />
                </View>
              ) : (
                <OptionRow
                  option={item}
                  picture={pictureOf?.(item)}
                  isChosen={item.value === value}
                  onPress={() => choose(item)}
                />
              )
            }
            firstRows={14}
            header={props.header}
            footer={
              <View style={{ paddingBottom: bottom }}>
                {props.notLoaded}
                {found.length === 0 && !props.notLoaded && (
                  <EmptyState
                    glyph={SearchX}
                    title={t("common.noMatch")}
                    hint={t("common.noMatchHint")}
                  />
                )}
              </View>
            }
          />
        </AboveKeyboard>
        {props.savesAtOnce && <TapShield />}
      </View>
    </Modal>
  );
}
