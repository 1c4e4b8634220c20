import { type ReactNode, useState } from "react";

import type { Capture } from "../entities/captures";
import { ScalePressable } from "../ui/ScalePressable";
import { CapturePhoto } from "./CapturePhoto";

export const CARD_ASPECT_RATIO = 90 / 55;

/** The middle of a card's photo, so that the form fits beneath it. A tap shows all of it. */
export function CardPhoto({ capture }: { capture: Capture }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ScalePressable
      accessibilityLabel="Whole photo of the card"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <CapturePhoto
        capture={capture}
        fileIndex={0}
        label="Business card"
        minAspectRatio={isExpanded ? 0 : CARD_ASPECT_RATIO}
      />
    </ScalePressable>
  );
}
