import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import type { ReactNode } from "react";

import { useSession } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { Banner } from "../ui/Banner";
import { useAction } from "../ui/useAction";

export function RestoreBanner(): ReactNode {
  const { checkpoint, records } = useSession();
  const { hasUnacknowledgedRestore } = useObservable(checkpoint);
  const runAction = useAction();
  return (
    hasUnacknowledgedRestore && (
      <Banner
        icon={ClockCounterClockwiseIcon}
        tone="warning"
        message="The office restored a backup. Check your details and leave below."
        actions={[{ label: "Done", onPress: () => runAction(() => records.acknowledgeRestore()) }]}
      />
    )
  );
}
