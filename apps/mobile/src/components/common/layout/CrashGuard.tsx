import CircleAlert from "@lucide/icons/icons/circle-exclamation-point";
import { Component, type ReactNode } from "react";
import { Platform } from "react-native";

import { session } from "../../../data/session/appSession";
import { t } from "../../../strings/i18n";
import { View } from "../base/View";
import { Button } from "../control/Button";
import { EmptyState } from "../control/EmptyState";

/** Keeps a screen that fails to draw from taking the app, and with it the queue, down. */
export class CrashGuard extends Component<{ screen: string; children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    session.reportCrash({ error, platform: Platform.OS, screen: this.props.screen });
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-ground">
        <EmptyState glyph={CircleAlert} title={t("errors.crashed")} hint={t("errors.crashedHint")}>
          <Button label={t("common.retry")} onPress={() => this.setState({ hasCrashed: false })} />
        </EmptyState>
      </View>
    );
  }
}
