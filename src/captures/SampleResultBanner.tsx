import { FlaskIcon } from "phosphor-react-native/src/icons/Flask";
import type { ReactNode } from "react";

import type { Capture } from "../entities/captures";
import { useSession } from "../session/contexts";
import { Banner } from "../ui/Banner";

export function SampleResultBanner({ capture }: { capture: Capture }): ReactNode {
  const isSampleResult = useSession().mode === "sample" && capture.status === "processed";
  return (
    isSampleResult && (
      <Banner
        message={`Sample result. Pair with a computer to read a real ${capture.kind}.`}
        icon={FlaskIcon}
        tone="info"
      />
    )
  );
}
