import type { paths } from "../api/schema.generated";
import type { Schemas } from "../api/types";

type JobBody = paths["/api/jobs"]["post"]["requestBody"]["content"]["application/json"];

export type JobFormValues = Required<JobBody>;

export function createJobFormValues(job?: Schemas["Job"]): JobFormValues {
  return {
    number: job?.number ?? "",
    customerName: job?.customerName ?? "",
    customerPhone: job?.customerPhone ?? "",
    siteAddress: job?.siteAddress ?? "",
    siteSuburb: job?.siteSuburb ?? "",
    description: job?.description ?? "",
    distanceFromDepotMetres: job?.distanceFromDepotMetres ?? null,
    isBillable: job?.isBillable ?? true,
  };
}
