import { ReceiptIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";

import { api } from "../api/client";
import type { ConsoleFeature, PendingTask } from "../feature";
import { BillPage } from "./BillPage";
import { BillsPage } from "./BillsPage";

const sidebarItem = { label: "Bills", path: "/bills", icon: ReceiptIcon };

export function useDraftBillsTask(): PendingTask {
  const count = api.useQuery("get", "/api/bills/counts").data?.draftCount ?? 0;
  return { sidebarItem, count, title: `${formatCount(count, "bill")} to check` };
}

export const billsFeature: ConsoleFeature = {
  routes: [
    { path: "/bills", Component: BillsPage },
    { path: "/bills/:id", Component: BillPage },
  ],
  sidebarItem,
};
