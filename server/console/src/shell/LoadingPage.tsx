import { Loader, Stack } from "@mantine/core";
import type { ReactNode } from "react";

import { Brand } from "../ui/Brand";

export function LoadingPage(): ReactNode {
  return (
    <Stack component="main" mih="100dvh" align="center" justify="center" gap="lg">
      <Brand />
      <Loader role="status" aria-label="Loading" type="dots" />
    </Stack>
  );
}
