import { BriefcaseIcon } from "phosphor-react-native/src/icons/Briefcase";
import { HouseIcon } from "phosphor-react-native/src/icons/House";
import { PathIcon } from "phosphor-react-native/src/icons/Path";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";

import type { Trip } from "../entities/vehicles";
import type { IconComponent } from "../ui/Icon";

export const DECISION_LABELS: Record<Trip["decision"], { label: string; icon: IconComponent }> = {
  pending: { label: "To confirm", icon: PathIcon },
  business: { label: "Business", icon: BriefcaseIcon },
  private: { label: "Private", icon: HouseIcon },
  rejected: { label: "Rejected", icon: ProhibitIcon },
};
