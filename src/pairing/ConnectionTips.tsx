import { DesktopIcon } from "phosphor-react-native/src/icons/Desktop";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { KeyboardIcon } from "phosphor-react-native/src/icons/Keyboard";
import { WifiHighIcon } from "phosphor-react-native/src/icons/WifiHigh";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { useOpenSettings } from "../ui/useOpenSettings";

/** The usual reasons that a phone cannot reach a computer in the same building. */
export function ConnectionTips({ onEnterAddress }: { onEnterAddress: () => void }): ReactNode {
  const openSettings = useOpenSettings();
  return (
    <RowGroup>
      <Row
        title="Join the office Wi-Fi"
        subtitle="Not the guest network, and with any VPN turned off."
        leading={<IconTile icon={WifiHighIcon} />}
      />
      <Row
        title="Utebook Office is running"
        subtitle="Allow it in the firewall. On Windows, set the network to Private."
        leading={<IconTile icon={DesktopIcon} />}
      />
      {Platform.OS === "ios" && (
        <Row
          title="Allow Local Network"
          subtitle="Turn it on for Utebook in Settings."
          leading={<IconTile icon={GearSixIcon} />}
          onPress={openSettings}
        />
      )}
      <Row
        title="Type the computer’s address"
        subtitle="For when Utebook can’t find it by itself."
        leading={<IconTile icon={KeyboardIcon} />}
        onPress={onEnterAddress}
      />
    </RowGroup>
  );
}
