import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { AppRoot } from "./src/AppRoot";
import { createExpoServices } from "./src/device/expoServices";
import { createAppRuntime } from "./src/shell/createAppRuntime";

const runtime = createAppRuntime(createExpoServices());

preventAutoHideAsync().catch(runtime.services.logError);
registerRootComponent(() => createElement(AppRoot, { runtime }));
