import { PlugsIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { Notice } from "../ui/Notice";

export function ConnectionNotice(): ReactNode {
  const { error } = api.useQuery("get", "/api/session");
  return (
    error?.code === "unreachable" && (
      <Notice tone="warning" icon={PlugsIcon} role="alert">
        This page may be out of date. {error.message}
      </Notice>
    )
  );
}
