// The library's web views wrap each screen for headers and animations, which the app does not use
// and each tap would pay for. These are its routers with one element a screen.

import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import {
  createNavigatorFactory,
  StackRouter,
  TabActions,
  TabRouter,
  useNavigationBuilder,
} from "@react-navigation/native";
import { memo, type ReactNode, useCallback, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { View } from "../components/common/base/View";
import { useShownFirst } from "../hooks/useShownFirst";

type SceneProps = {
  descriptor: { render: () => ReactNode } | undefined;
  isCovered: boolean;
  /** It is not mounted until it has been in front. */
  isLazy?: boolean;
};

/** A covered screen stays in the page, so that Back need not lay it out. index.html has `scene`. */
const Scene = memo(function Scene({ descriptor, isCovered, isLazy }: SceneProps) {
  const [isMounted, setIsMounted] = useState(!isLazy);
  if (!isMounted && !isCovered) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <View aria-hidden={isCovered} className="scene">
      {descriptor?.render()}
    </View>
  );
});

function StackNavigator(props: { children: ReactNode }) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <View className="scenes flex-1">
      {state.routes.map(({ key }, index) => (
        <Scene key={key} descriptor={descriptors[key]} isCovered={index !== state.index} />
      ))}
    </View>,
  );
}

type TabsProps = {
  children: ReactNode;
  screenOptions: BottomTabNavigationOptions;
  tabBar: (props: object) => ReactNode;
};

function TabNavigator({ tabBar, ...props }: TabsProps) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const jumpTo = useCallback(
    (name: string) => navigation.dispatch(TabActions.jumpTo(name)),
    [navigation],
  );
  const [shown, show] = useShownFirst(state.routes[state.index]?.name ?? "", jumpTo);

  const navigate = useCallback(
    (name: string) => {
      // The jump drops a tab's chosen week or period, which must not show for a frame.
      const { params = {} } =
        navigation.getState().routes.find((route) => route.name === name) ?? {};
      if (Object.values(params).some(Boolean)) jumpTo(name);
      else show(name);
    },
    [navigation, jumpTo, show],
  );

  const bar = tabBar({
    state: { ...state, index: state.routes.findIndex(({ name }) => name === shown) },
    navigation: { navigate },
    insets: useSafeAreaInsets(),
  });
  return render(
    <View className="flex-1">
      <View className="scenes flex-1">
        {state.routes.map(({ key, name }) => (
          <Scene key={key} isLazy descriptor={descriptors[key]} isCovered={name !== shown} />
        ))}
      </View>
      {bar}
    </View>,
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
export const Tab = createNavigatorFactory(TabNavigator)();
