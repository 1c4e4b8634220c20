import { Avatar } from "@mantine/core";
import type { ReactNode } from "react";

/** Shows the initials of `name`. It is decorative, so the name must also appear as text. */
export function PersonAvatar({ name }: { name: string | undefined }): ReactNode {
  return <Avatar aria-hidden name={name} variant="inverse" size={44} radius="xl" />;
}
