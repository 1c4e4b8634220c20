import { DesktopIcon } from "phosphor-react-native/src/icons/Desktop";
import { FlaskIcon } from "phosphor-react-native/src/icons/Flask";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { WifiHighIcon } from "phosphor-react-native/src/icons/WifiHigh";
import type { ReactNode } from "react";

import { useRuntime } from "../session/contexts";
import { useSampleReset } from "../session/useSampleReset";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { StatusCard } from "./StatusCard";

export function SampleStatus(): ReactNode {
  const runtime = useRuntime();
  const resetSample = useSampleReset();
  return (
    <>
      <StatusCard
        icon={FlaskIcon}
        tone="info"
        title="Sample business"
        subtitle="Not connected to any computer"
        message="Nothing you do here leaves this phone."
      >
        <Button label="Exit sample business" onPress={() => runtime.exitSample()} />
        <Button label="Reset" variant="secondary" onPress={resetSample} />
      </StatusCard>
      <SectionLabel title="To use your own business" />
      <RowGroup>
        <Row
          title="Start Utebook Office"
          subtitle="It runs on your office computer."
          leading={<IconTile icon={DesktopIcon} />}
        />
        <Row
          title="Join the office Wi-Fi"
          subtitle="Your work goes straight to that computer."
          leading={<IconTile icon={WifiHighIcon} />}
        />
        <Row
          title="Exit, then pair"
          subtitle="Scan the code on its Phones page."
          leading={<IconTile icon={QrCodeIcon} />}
        />
      </RowGroup>
    </>
  );
}
