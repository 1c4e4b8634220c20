import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { ScanIcon } from "phosphor-react-native/src/icons/Scan";
import { TruckIcon } from "phosphor-react-native/src/icons/Truck";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";

import type { IconComponent } from "../ui/Icon";

interface Tab {
  /** The file name under `app/(session)/(tabs)`. */
  routeName: string;
  label: string;
  icon: IconComponent;
}

export const TABS: Tab[] = [
  { routeName: "index", label: "Time", icon: ClockIcon },
  { routeName: "jobs", label: "Jobs", icon: WrenchIcon },
  { routeName: "capture", label: "Capture", icon: ScanIcon },
  { routeName: "vehicle", label: "Vehicle", icon: TruckIcon },
  { routeName: "me", label: "Me", icon: UserIcon },
];
