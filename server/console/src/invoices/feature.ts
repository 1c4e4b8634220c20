import { FileTextIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";

import { api } from "../api/client";
import type { ConsoleFeature, PendingTask } from "../feature";
import { InvoicePage } from "./InvoicePage";
import { InvoicesPage } from "./InvoicesPage";

const sidebarItem = { label: "Invoices", path: "/invoices", icon: FileTextIcon };

export function useClosedJobsTask(): PendingTask {
  const count = api.useQuery("get", "/api/ready-jobs/closed-count").data?.count ?? 0;
  return { sidebarItem, count, title: `${formatCount(count, "closed job")} to invoice` };
}

export const invoicesFeature: ConsoleFeature = {
  routes: [
    { path: "/invoices", Component: InvoicesPage },
    { path: "/invoices/:id", Component: InvoicePage },
  ],
  sidebarItem,
};
