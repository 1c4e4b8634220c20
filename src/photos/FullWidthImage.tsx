import { Image } from "expo-image";
import { type ReactNode, useState } from "react";

export interface FullWidthImageProps {
  /** Null while loading. */
  uri: string | null;
  label: string;
  /** Shows only the middle of an image that is taller than this width-to-height ratio. */
  minAspectRatio?: number;
}

/** An image as wide as its parent, in its own aspect ratio. */
export function FullWidthImage({ uri, label, minAspectRatio = 0 }: FullWidthImageProps): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  return (
    <Image
      source={uri}
      accessible
      accessibilityLabel={label}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ aspectRatio: Math.max(aspectRatio, minAspectRatio) }}
    />
  );
}
