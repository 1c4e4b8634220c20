import { FileTextIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";

import { api } from "../api/client";
import type { ConsoleFeature } from "../feature";
import { InvoicePage } from "./InvoicePage";
import { InvoicesPage } from "./InvoicesPage";

function useClosedReadyJobCount(): number {
  return api.useQuery("get", "/api/ready-jobs/closed-count").data?.count ?? 0;
}

export const invoicesFeature: ConsoleFeature = {
  routes: [
    { path: "/invoices", Component: InvoicesPage },
    { path: "/invoices/:id", Component: InvoicePage },
  ],
  sidebarItem: {
    label: "Invoices",
    path: "/invoices",
    icon: FileTextIcon,
    useCount: useClosedReadyJobCount,
    describeCount: (count) => `${formatCount(count, "closed job")} to invoice`,
  },
};
