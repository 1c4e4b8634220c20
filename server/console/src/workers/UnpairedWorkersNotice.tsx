import { Anchor } from "@mantine/core";
import { DeviceMobileIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import { formatList } from "../ui/formats";
import { Notice } from "../ui/Notice";

export function UnpairedWorkersNotice(): ReactNode {
  const { data: workers } = api.useQuery("get", "/api/workers");
  const { data: phones } = api.useQuery("get", "/api/phones");
  if (!workers || !phones) {
    return null;
  }
  const pairedWorkerIds = new Set(phones.map((phone) => phone.workerId));
  const names = workers
    .filter((worker) => !worker.isArchived && !pairedWorkerIds.has(worker.id))
    .map((worker) => worker.displayName);
  if (names.length === 0) {
    return null;
  }
  return (
    <div data-print="hidden">
      <Notice tone="neutral" icon={DeviceMobileIcon}>
        No phone is paired for {formatList(names)}.{" "}
        <Anchor component={Link} to="/phones">
          Pair a phone
        </Anchor>
      </Notice>
    </div>
  );
}
