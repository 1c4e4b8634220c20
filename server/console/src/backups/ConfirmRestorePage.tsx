import type { ReactNode } from "react";

import { api } from "../api/client";
import { SessionLayout } from "../session/SessionLayout";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { ConfirmRestoreForm } from "./ConfirmRestoreForm";

export function ConfirmRestorePage({ businessName }: { businessName: string }): ReactNode {
  // The restore does not change, and it no longer exists once it is confirmed.
  const restoreQuery = api.useQuery(
    "get",
    "/api/restore",
    {},
    { staleTime: "static", gcTime: 0, refetchInterval: false },
  );
  const phonesQuery = api.useQuery("get", "/api/phones");
  return (
    <SessionLayout width="36rem">
      <PageHeader
        title="Check the restore"
        subtitle={`${businessName} is restored. Phones can’t sync until you confirm.`}
      />
      <QueryBoundary query={restoreQuery}>
        {(restore) => (
          <QueryBoundary query={phonesQuery}>
            {(phones) => <ConfirmRestoreForm restore={restore} phones={phones} />}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </SessionLayout>
  );
}
