import type { ReactNode } from "react";
import { useParams } from "react-router";

import { api } from "../api/client";
import { RecordBoundary } from "../ui/RecordBoundary";
import { DecidedBill } from "./DecidedBill";
import { DraftBill } from "./DraftBill";

export function BillPage(): ReactNode {
  const { id = "" } = useParams();
  // `gcTime: 0` prevents a stale `draft` status after a decision.
  const reviewQuery = api.useQuery(
    "get",
    "/api/bills/{id}",
    { params: { path: { id } } },
    { gcTime: 0 },
  );
  return (
    <RecordBoundary query={reviewQuery}>
      {(review) =>
        review.bill.status === "draft" ? (
          <DraftBill key={id} review={review} />
        ) : (
          <DecidedBill bill={review.bill} />
        )
      }
    </RecordBoundary>
  );
}
