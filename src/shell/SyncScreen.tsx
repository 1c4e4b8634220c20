import { FlaskIcon } from "phosphor-react-native/src/icons/Flask";
import type { ReactNode } from "react";

import { useRuntime, useSession } from "../session/contexts";
import { useSampleReset } from "../session/useSampleReset";
import { Button } from "../ui/Button";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { PairedStatus } from "./PairedStatus";
import { StatusCard } from "./StatusCard";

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

export function SyncScreen(): ReactNode {
  const { mode } = useSession();
  return (
    <Screen header={<StackHeader title="Sync" />}>
      <ScrollBody>{mode === "sample" ? <SampleStatus /> : <PairedStatus />}</ScrollBody>
    </Screen>
  );
}
