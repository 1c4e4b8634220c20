import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { CoffeeIcon } from "phosphor-react-native/src/icons/Coffee";
import type { ReactNode } from "react";

import { useRuntime } from "../session/contexts";
import { REMINDER_KINDS, type ReminderKind } from "../session/reminderControls";
import { useObservable } from "../session/useObservable";
import { Banner } from "../ui/Banner";
import type { IconComponent } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { SwitchRow } from "../ui/SwitchRow";
import { useAction } from "../ui/useAction";
import { useOpenSettings } from "../ui/useOpenSettings";
import { LONG_BREAK_MINUTES, LONG_SHIFT_HOURS, UNSENT_WORK_DAYS } from "./reminderPlan";
import { useNotificationRequest } from "./useNotificationRequest";

const ROWS: Record<ReminderKind, { title: string; subtitle: string; icon: IconComponent }> = {
  longShift: {
    title: "Still clocked on",
    subtitle: `After ${LONG_SHIFT_HOURS} hours`,
    icon: ClockIcon,
  },
  longBreak: {
    title: "Still on a break",
    subtitle: `After ${LONG_BREAK_MINUTES} minutes`,
    icon: CoffeeIcon,
  },
  unsentWork: {
    title: "Work not sent",
    subtitle: `After ${UNSENT_WORK_DAYS} days`,
    icon: CloudSlashIcon,
  },
};

function PermissionBanner(): ReactNode {
  const permission = useObservable(useRuntime().reminders.permission);
  const openSettings = useOpenSettings();
  const requestPermission = useNotificationRequest();
  if (permission === null || permission === "granted") {
    return null;
  }
  const action =
    permission === "blocked"
      ? { label: "Open settings", onPress: openSettings }
      : { label: "Allow", onPress: requestPermission };
  return (
    <Banner
      message="Reminders need notifications."
      icon={BellSlashIcon}
      tone="info"
      actions={[action]}
    />
  );
}

export function ReminderSwitches(): ReactNode {
  const { reminders } = useRuntime();
  const { disabledKinds } = useObservable(reminders.settings);
  const runAction = useAction();
  return (
    <>
      <SectionLabel title="Reminders" />
      {disabledKinds.length < REMINDER_KINDS.length && <PermissionBanner />}
      <RowGroup>
        {REMINDER_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            title={ROWS[kind].title}
            subtitle={ROWS[kind].subtitle}
            leading={<IconTile icon={ROWS[kind].icon} />}
            isOn={!disabledKinds.includes(kind)}
            onChange={(isOn) => runAction(() => reminders.setEnabled(kind, isOn))}
          />
        ))}
      </RowGroup>
    </>
  );
}
