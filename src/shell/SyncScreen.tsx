import type { ReactNode } from "react";

import { useSession } from "../session/contexts";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { PairedStatus } from "./PairedStatus";
import { SampleStatus } from "./SampleStatus";

export function SyncScreen(): ReactNode {
  const { mode } = useSession();
  return (
    <Screen header={<StackHeader title="Sync" />}>
      <ScrollBody>{mode === "sample" ? <SampleStatus /> : <PairedStatus />}</ScrollBody>
    </Screen>
  );
}
