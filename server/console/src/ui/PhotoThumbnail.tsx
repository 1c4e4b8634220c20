import { Image, Modal, UnstyledButton } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";

/** A thumbnail that opens the photo at full size. */
export function PhotoThumbnail({
  url,
  description,
}: {
  url: string;
  description: string;
}): ReactNode {
  const [isOpen, photoModal] = useDisclosure();
  const altText = `Photo of ${description}`;
  return (
    <>
      <UnstyledButton bdrs="md" onClick={photoModal.open}>
        <Image src={url} alt={altText} w={44} h={44} radius="md" loading="lazy" />
      </UnstyledButton>
      <Modal opened={isOpen} title={description} size="50rem" onClose={photoModal.close}>
        <Image src={url} alt={altText} mah="70vh" fit="contain" radius="md" />
      </Modal>
    </>
  );
}
