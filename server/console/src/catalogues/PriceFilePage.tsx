import type { ReactNode } from "react";
import { useParams } from "react-router";

import { api } from "../api/client";
import { RecordBoundary } from "../ui/RecordBoundary";
import { PreviewStep } from "./PreviewStep";
import { ResultStep } from "./ResultStep";

const PROGRESS_INTERVAL_MS = 250;

export function PriceFilePage(): ReactNode {
  const { importId = "" } = useParams();
  const importQuery = api.useQuery(
    "get",
    "/api/price-files/{id}",
    { params: { path: { id: importId } } },
    { refetchInterval: ({ state }) => state.data?.status === "queued" && PROGRESS_INTERVAL_MS },
  );
  return (
    <RecordBoundary query={importQuery}>
      {(priceFile) =>
        priceFile.status === "uploaded" ? (
          <PreviewStep key={priceFile.id} priceFile={priceFile} />
        ) : (
          <ResultStep priceFile={priceFile} />
        )
      }
    </RecordBoundary>
  );
}
