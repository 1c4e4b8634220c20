import { Button } from "@mantine/core";
import type { ReactNode } from "react";
import { useNavigate } from "react-router";

import { api } from "../api/client";
import { showError } from "../ui/notifications";

export function DiscardButton({ importId }: { importId: string }): ReactNode {
  const navigate = useNavigate();
  const discardFile = api.useMutation("delete", "/api/price-files/{id}", {
    onSuccess: () => navigate("/catalogues", { replace: true }),
    onError: showError,
  });
  return (
    <Button
      variant="default"
      loading={discardFile.isPending}
      onClick={() => discardFile.mutate({ params: { path: { id: importId } } })}
    >
      Discard this file
    </Button>
  );
}
