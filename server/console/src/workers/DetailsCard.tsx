import { Button, Card, Group, SimpleGrid, Title } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { Icon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

export interface DetailGroupProps<TRecord> {
  workerId: string;
  /** Undefined until the worker or the office saves the group. */
  record: TRecord | undefined;
}

export interface DetailModalProps<TRecord> extends DetailGroupProps<TRecord> {
  onClose: () => void;
}

interface DetailsCardProps {
  icon: Icon;
  title: string;
  renderModal: (onClose: () => void) => ReactNode;
  /** `Detail` elements. */
  children: ReactNode;
}

/** One group of a worker's details, with the button that edits it. */
export function DetailsCard({
  icon: GroupIcon,
  title,
  renderModal,
  children,
}: DetailsCardProps): ReactNode {
  const [isEditing, editModal] = useDisclosure();
  return (
    <Card component="section" aria-label={title} p="lg">
      <Group gap={8} mb="sm" wrap="nowrap">
        <GroupIcon size={22} weight="fill" />
        <Title order={2} fz="lg" flex={1}>
          {title}
        </Title>
        <Button
          variant="default"
          size="sm"
          aria-label={`Edit ${title.toLowerCase()}`}
          onClick={editModal.open}
        >
          Edit
        </Button>
      </Group>
      <SimpleGrid component="dl" cols={2} m={0}>
        {children}
      </SimpleGrid>
      {isEditing && renderModal(editModal.close)}
    </Card>
  );
}
