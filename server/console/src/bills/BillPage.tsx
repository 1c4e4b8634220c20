import type { ReactNode } from "react";
import { useParams } from "react-router";

import { api } from "../api/client";
import { NotFoundPage } from "../ui/NotFoundPage";
import { QueryBoundary } from "../ui/QueryBoundary";
import { DecidedBill } from "./DecidedBill";
import { DraftBill } from "./DraftBill";

export function BillPage(): ReactNode {
  const { id = "" } = useParams();
  const reviewQuery = api.useQuery("get", "/api/bills/{id}", { params: { path: { id } } });
  if (reviewQuery.error?.code === "notFound" || reviewQuery.error?.code === "invalidInput") {
    return <NotFoundPage />;
  }
  return (
    <QueryBoundary query={reviewQuery}>
      {(review) =>
        review.bill.status === "draft" ? (
          <DraftBill key={id} review={review} />
        ) : (
          <DecidedBill bill={review.bill} />
        )
      }
    </QueryBoundary>
  );
}
