import { Button } from "@mantine/core";
import { DeviceMobileSlashIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { Link } from "react-router";

import type { Schemas } from "../api/types";
import { Row } from "../ui/RowGroup";

export function UnpairedWorkerRow({ worker }: { worker: Schemas["Worker"] }): ReactNode {
  return (
    <Row
      icon={DeviceMobileSlashIcon}
      iconTone="neutral"
      title={worker.displayName}
      subtitle="No phone paired"
    >
      <Button
        component={Link}
        to={`/phones?workerId=${worker.id}`}
        variant="default"
        size="sm"
        aria-label={`Pair ${worker.displayName}’s phone`}
      >
        Pair
      </Button>
    </Row>
  );
}
