import type { ReactNode } from "react";

import { Card } from "./Card";
import { SectionLabel } from "./SectionLabel";
import { Text } from "./Text";

/** Renders nothing when `text` is empty. */
export function NoteSection({ title, text }: { title: string; text: string }): ReactNode {
  return (
    text !== "" && (
      <>
        <SectionLabel title={title} />
        <Card>
          <Text selectable>{text}</Text>
        </Card>
      </>
    )
  );
}
