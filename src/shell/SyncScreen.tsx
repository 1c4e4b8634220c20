import { DesktopIcon } from "phosphor-react-native/src/icons/Desktop";
import { FlaskIcon } from "phosphor-react-native/src/icons/Flask";
import type { ReactNode } from "react";

import { useRuntime, useSession } from "../session/contexts";
import { usePairing } from "../session/usePairing";
import { useSampleReset } from "../session/useSampleReset";
import { useWorker } from "../session/useWorker";
import { Button } from "../ui/Button";
import { formatDayAndMonth } from "../ui/dateFormats";
import { StackHeader } from "../ui/Header";
import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { Screen, ScrollBody } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { ConnectionCard } from "./ConnectionCard";
import { StatusCard } from "./StatusCard";
import { UnsentItems } from "./UnsentItems";
import { useUnpairPrompt } from "./useUnpairPrompt";

function SampleStatus(): ReactNode {
  const runtime = useRuntime();
  const resetSample = useSampleReset();
  return (
    <StatusCard
      icon={FlaskIcon}
      tone="info"
      title="Sample business"
      subtitle="Not connected to any computer"
      message="Nothing you do here leaves this phone. Exit when you’re ready to pair with your own office."
    >
      <Button label="Exit sample business" onPress={() => runtime.exitSample()} />
      <Button label="Reset" variant="secondary" onPress={resetSample} />
    </StatusCard>
  );
}

function PairedStatus(): ReactNode {
  const pairing = usePairing();
  const { displayName } = useWorker();
  const showUnpairPrompt = useUnpairPrompt();
  return (
    pairing && (
      <>
        <ConnectionCard />
        <UnsentItems />
        <SectionLabel title="Paired with" />
        <RowGroup>
          <Row
            title={pairing.computerName}
            subtitle={`As ${displayName} since ${formatDayAndMonth(pairing.pairedAt)}`}
            leading={<IconTile icon={DesktopIcon} />}
          />
          <Row
            title="Unpair this phone"
            titleColor="danger"
            trailing={null}
            onPress={() => showUnpairPrompt("Unpair this phone?", [{ label: "Stay paired" }])}
          />
        </RowGroup>
      </>
    )
  );
}

export function SyncScreen(): ReactNode {
  const { mode } = useSession();
  return (
    <Screen header={<StackHeader title="Sync" />}>
      <ScrollBody>{mode === "sample" ? <SampleStatus /> : <PairedStatus />}</ScrollBody>
    </Screen>
  );
}
