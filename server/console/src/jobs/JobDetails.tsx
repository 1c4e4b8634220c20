import { Card, SimpleGrid } from "@mantine/core";
import { formatKm } from "@utebook/domain/odometer";
import { METRES_PER_KM } from "@utebook/domain/trips";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { Detail } from "../ui/Detail";
import { Section } from "../ui/Section";
import { useWorkerName } from "../workers/useWorkerName";

export function JobDetails({ job }: { job: Schemas["Job"] }): ReactNode {
  const workerName = useWorkerName(job.createdByWorkerId);
  const metres = job.distanceFromDepotMetres;
  return (
    <Section title="Details">
      <Card p="lg">
        <SimpleGrid component="dl" cols={{ base: 2, lg: 3 }} m={0}>
          <Detail label="Site address" value={job.siteAddress} />
          <Detail label="Suburb" value={job.siteSuburb} />
          <Detail
            label="Distance from depot"
            value={metres === null ? "" : formatKm(metres / METRES_PER_KM)}
          />
          <Detail label="Phone" value={job.customerPhone} />
          <Detail label="Billing" value={job.isBillable ? "Billable" : "Not billable"} />
          <Detail
            label="Added by"
            value={job.createdByWorkerId === null ? "The office" : workerName}
          />
        </SimpleGrid>
      </Card>
    </Section>
  );
}
