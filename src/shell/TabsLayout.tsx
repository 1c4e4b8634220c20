import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBarInsetContext } from "../ui/Screen";
import { useOdometerPrompt } from "../vehicles/useOdometerPrompt";
import { TAB_BAR_HEIGHT, TabBar, useTabBarOffset } from "./TabBar";
import { TABS } from "./tabs";

const GAP_ABOVE_TAB_BAR = 8;

export function TabsLayout(): ReactNode {
  useOdometerPrompt();
  return (
    <TabBarInsetContext value={useTabBarOffset() + TAB_BAR_HEIGHT + GAP_ABOVE_TAB_BAR}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar
            selectedIndex={state.index}
            onSelect={(routeName) => navigation.navigate(routeName)}
          />
        )}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabBarInsetContext>
  );
}
