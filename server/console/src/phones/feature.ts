import { DeviceMobileIcon } from "@phosphor-icons/react";

import type { ConsoleFeature } from "../feature";
import { PhonesPage } from "./PhonesPage";

export const phonesFeature: ConsoleFeature = {
  routes: [{ path: "/phones", Component: PhonesPage }],
  sidebarItem: { label: "Phones", path: "/phones", icon: DeviceMobileIcon },
};
