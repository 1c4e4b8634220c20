import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import type { AppRuntime } from "./session/runtime";
import { AppProviders } from "./shell/AppProviders";

const routes = require.context("../app");

export function AppRoot({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
