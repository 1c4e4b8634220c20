import { Grid, Stack } from "@mantine/core";
import { DeviceMobileIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { EmptyState } from "../ui/EmptyState";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { RowGroup } from "../ui/RowGroup";
import { AddressCard } from "./AddressCard";
import { PairingCard } from "./PairingCard";
import { PhoneRow } from "./PhoneRow";
import { UnpairedWorkerRow } from "./UnpairedWorkerRow";
import { useUnpairedWorkers } from "./useUnpairedWorkers";

export function PhonesPage(): ReactNode {
  const phonesQuery = api.useQuery("get", "/api/phones");
  const unpairedWorkers = useUnpairedWorkers();
  return (
    <>
      <PageHeader title="Phones" />
      <QueryBoundary query={phonesQuery}>
        {(phones) => (
          <Grid gutter="lg">
            <Grid.Col span={{ base: 12, md: 5.5 }} order={{ base: 0, md: 1 }}>
              <PairingCard phones={phones} />
            </Grid.Col>
            <Grid.Col span={{ base: 12, md: 6.5 }}>
              <Stack gap="lg">
                {phones.length === 0 ? (
                  <EmptyState
                    icon={DeviceMobileIcon}
                    title="No phones paired"
                    message="Pair each worker’s phone once. After that it syncs whenever it’s on this computer’s Wi-Fi."
                  />
                ) : (
                  <RowGroup label="Paired phones">
                    {phones.map((phone) => (
                      <PhoneRow key={phone.id} phone={phone} />
                    ))}
                  </RowGroup>
                )}
                {unpairedWorkers.length > 0 && (
                  <RowGroup label="Not paired">
                    {unpairedWorkers.map((worker) => (
                      <UnpairedWorkerRow key={worker.id} worker={worker} />
                    ))}
                  </RowGroup>
                )}
                <AddressCard />
              </Stack>
            </Grid.Col>
          </Grid>
        )}
      </QueryBoundary>
    </>
  );
}
