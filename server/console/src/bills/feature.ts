import { ReceiptIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";

import type { ConsoleFeature } from "../feature";
import { BillPage } from "./BillPage";
import { BillsPage } from "./BillsPage";
import { useDraftBillCount } from "./queries";

export const billsFeature: ConsoleFeature = {
  routes: [
    { path: "/bills", Component: BillsPage },
    { path: "/bills/:id", Component: BillPage },
  ],
  sidebarItem: {
    label: "Bills",
    path: "/bills",
    icon: ReceiptIcon,
    useCount: useDraftBillCount,
    describeCount: (count) => `${formatCount(count, "bill")} to check`,
  },
};
