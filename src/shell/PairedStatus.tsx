import { DesktopIcon } from "phosphor-react-native/src/icons/Desktop";
import { WifiHighIcon } from "phosphor-react-native/src/icons/WifiHigh";
import { type ReactNode, useState } from "react";

import type { SocketAddress } from "../api/findAddress";
import { AddressSheet } from "../pairing/AddressSheet";
import { ConnectionTips } from "../pairing/ConnectionTips";
import { ReminderSwitches } from "../reminders/ReminderSwitches";
import { useRuntime, useSession } from "../session/contexts";
import { usePairing } from "../session/usePairing";
import { useSyncStatus } from "../session/useSyncStatus";
import { useUnsentCounts } from "../session/useUnsentCounts";
import { useWorker } from "../session/useWorker";
import { isPairingFailure } from "../sync/syncFailure";
import { formatDayAndMonth } from "../ui/dateFormats";
import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { useAction } from "../ui/useAction";
import { ConnectionCard } from "./ConnectionCard";
import { PendingItems } from "./PendingItems";
import { RejectedItems } from "./RejectedItems";
import { useUnpairPrompt } from "./useUnpairPrompt";

export function PairedStatus(): ReactNode {
  const { pairingStore } = useRuntime();
  const { sync } = useSession();
  const pairing = usePairing();
  const { displayName } = useWorker();
  const { failure } = useSyncStatus();
  const runAction = useAction();
  const showUnpairPrompt = useUnpairPrompt();
  const [isAddressOpen, setIsAddressOpen] = useState(false);
  // What the worker must act on comes first, and nothing can be resent without a pairing.
  const areRejectionsFirst = useUnsentCounts().rejectedCount > 0 && !isPairingFailure(failure);

  async function saveAddress(computerId: string, socketAddress: SocketAddress): Promise<void> {
    if (await runAction(() => pairingStore.saveWorkingAddress(computerId, socketAddress))) {
      await sync.retrySync();
    }
  }

  if (!pairing) {
    return null;
  }
  return (
    <>
      {areRejectionsFirst && (
        <>
          <RejectedItems />
          <SectionLabel title="Connection" />
        </>
      )}
      <ConnectionCard />
      {!areRejectionsFirst && <RejectedItems />}
      <PendingItems />
      <SectionLabel title="Paired with" />
      <RowGroup>
        <Row
          title={pairing.computerName}
          subtitle={`As ${displayName} since ${formatDayAndMonth(pairing.pairedAt)}`}
          leading={<IconTile icon={DesktopIcon} />}
        />
        <Row
          title="Network address"
          subtitle={pairing.addresses[0]}
          leading={<IconTile icon={WifiHighIcon} />}
          onPress={() => setIsAddressOpen(true)}
        />
        <Row
          title="Unpair this phone"
          titleColor="danger"
          trailing={null}
          onPress={() => showUnpairPrompt("Unpair this phone?", [{ label: "Stay paired" }])}
        />
      </RowGroup>
      {failure?.kind === "unreachable" && (
        <>
          <SectionLabel title="At the office but not connecting?" />
          <ConnectionTips onEnterAddress={() => setIsAddressOpen(true)} />
        </>
      )}
      <ReminderSwitches />
      <AddressSheet
        location={pairing}
        isOpen={isAddressOpen}
        onClose={() => setIsAddressOpen(false)}
        onVerified={(socketAddress) => saveAddress(pairing.computerId, socketAddress)}
      />
    </>
  );
}
