import { Drawer } from "@mantine/core";
import {
  AppleLogoIcon,
  GlobeIcon,
  ShieldIcon,
  WifiHighIcon,
  WifiSlashIcon,
  WindowsLogoIcon,
} from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { Row, RowGroup } from "../ui/RowGroup";

interface TroubleshootingDrawerProps {
  isOpen: boolean;
  onClose: () => void;
}

export function TroubleshootingDrawer({ isOpen, onClose }: TroubleshootingDrawerProps): ReactNode {
  return (
    <Drawer title="Can’t connect?" opened={isOpen} onClose={onClose}>
      <RowGroup label="Things to check">
        <Row
          icon={WifiHighIcon}
          title="Use the same Wi-Fi"
          subtitle="The phone must be on the same network as this computer, not on mobile data."
        />
        <Row
          icon={WifiSlashIcon}
          title="Stay off guest Wi-Fi"
          subtitle="Guest networks stop devices from seeing each other. Join the main one, or turn off “client isolation” on the router."
        />
        <Row
          icon={GlobeIcon}
          title="Pause any VPN"
          subtitle="A VPN on the phone or on this computer can hide the office network."
        />
        <Row
          icon={ShieldIcon}
          title="Allow it through the firewall"
          subtitle="In this computer’s firewall settings, allow incoming connections for Node.js, which runs Utebook Office."
        />
        <Row
          icon={WindowsLogoIcon}
          title="On Windows, make the network private"
          subtitle="Windows blocks phones on a public network. In Settings, open Network & internet, choose your network, then Private network."
        />
        <Row
          icon={AppleLogoIcon}
          title="On iPhone, allow Local Network"
          subtitle="In Settings, open Privacy & Security, then Local Network, and turn on Utebook."
        />
      </RowGroup>
    </Drawer>
  );
}
