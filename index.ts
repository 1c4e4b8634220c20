import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { AppRoot } from "./src/AppRoot";
import { expoBackgroundTask } from "./src/device/expoBackgroundTask";
import { createExpoServices } from "./src/device/expoServices";
import { registerBackgroundSync } from "./src/shell/backgroundSync";
import { createAppRuntime } from "./src/shell/createAppRuntime";

const runtime = createAppRuntime(createExpoServices());

registerBackgroundSync(runtime, expoBackgroundTask);
preventAutoHideAsync().catch(runtime.services.logError);
registerRootComponent(() => createElement(AppRoot, { runtime }));
