import { router } from "expo-router";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";

import type { Rejection } from "../api/types";
import { Banner } from "../ui/Banner";

/** Says why the office rejected a record's last change, and leads to where it can be resolved. */
export function RejectionBanner({ rejection }: { rejection: Rejection | null }): ReactNode {
  const actions = [{ label: "Review", onPress: () => router.navigate("/sync") }];
  return (
    rejection && (
      <Banner message={rejection.message} icon={WarningIcon} tone="warning" actions={actions} />
    )
  );
}
