import { Anchor } from "@mantine/core";
import { DeviceMobileIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { useUnpairedWorkers } from "../phones/useUnpairedWorkers";
import { formatList } from "../ui/formats";
import { Notice } from "../ui/Notice";

export function UnpairedWorkersNotice(): ReactNode {
  const workers = useUnpairedWorkers();
  const [firstWorker] = workers;
  if (!firstWorker) {
    return null;
  }
  return (
    <div data-print="hidden">
      <Notice tone="neutral" icon={DeviceMobileIcon}>
        No phone is paired for {formatList(workers.map((worker) => worker.displayName))}.{" "}
        <Anchor component={Link} to={`/phones?workerId=${firstWorker.id}`}>
          {workers.length === 1 ? "Pair their phone" : `Pair ${firstWorker.displayName}’s phone`}
        </Anchor>
      </Notice>
    </div>
  );
}
