import { WifiHighIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { Row, RowGroup } from "../ui/RowGroup";

export function AddressCard(): ReactNode {
  const { data: addresses } = api.useQuery("get", "/api/addresses");
  if (!addresses) {
    return null;
  }
  return (
    <RowGroup label="This computer’s network address">
      {addresses.length > 0 ? (
        <Row
          icon={WifiHighIcon}
          title={`Network address: ${addresses.join(" or ")}`}
          subtitle="A worker can type this if their phone can’t find this computer."
        />
      ) : (
        <Row
          icon={WifiHighIcon}
          title="This computer isn’t on a network"
          subtitle="Connect it to the office Wi-Fi or router so that phones can sync."
        />
      )}
    </RowGroup>
  );
}
