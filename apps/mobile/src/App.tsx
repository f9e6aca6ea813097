import "./theme/global.css";

import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { ScreenShield } from "./components/common/gesture/TapShield";
import { ConfirmHost } from "./components/common/sheet/ConfirmSheet";
import { session } from "./data/session/appSession";
import { onForeground } from "./device/foreground";
import { declareLanguage } from "./device/pageLanguage";
import { SessionContext } from "./hooks/SessionContext";
import { Frame } from "./navigation/Frame";
import { useAchievements } from "./navigation/Moments";
import { RootNavigator } from "./navigation/RootNavigator";
import { useNotifications } from "./navigation/useNotifications";
import { usePhotoRecovery } from "./navigation/usePhotoRecovery";
import { useSessionSync } from "./navigation/useSessionSync";
import { wording } from "./strings/i18n";
import { WordsContext } from "./strings/useT";
import { useCanDrawText } from "./theme/fonts";

export function App() {
  const state = useStore(session.state);
  const { language, t } = useStore(wording);
  const canDrawText = useCanDrawText();
  useEffect(() => {
    session.start();
  }, []);
  useEffect(() => declareLanguage(language), [language]);
  useEffect(() => onForeground(session.formats.followPhone), []);
  // In this order, so that the first sync already asks for pushes.
  useNotifications(state);
  useSessionSync(state);
  useAchievements(state);
  usePhotoRecovery();

  if (state.status === "starting" || !canDrawText) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SessionContext value={state}>
        <WordsContext value={t}>
          <StatusBar />
          <Frame>
            <RootNavigator />
          </Frame>
          <ScreenShield />
          <ConfirmHost />
        </WordsContext>
      </SessionContext>
    </SafeAreaProvider>
  );
}
