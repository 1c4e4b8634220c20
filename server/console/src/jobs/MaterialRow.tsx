import { Button, Menu } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { TagIcon } from "@phosphor-icons/react";
import { formatLineCalculation, formatLineQuantity } from "@utebook/domain/invoice";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { getToneProps } from "../ui/colors";
import { formatDate } from "../ui/formats";
import { PhotoThumbnail } from "../ui/PhotoThumbnail";
import { BillingRow } from "./BillingRow";
import { MaterialPriceModal } from "./MaterialPriceModal";
import type { LineSelection } from "./useLineSelection";

interface MaterialRowProps {
  item: Schemas["MaterialItem"];
  selection: LineSelection;
}

export function MaterialRow({ item, selection }: MaterialRowProps): ReactNode {
  const { line, material, photoUrl } = item;
  const [isPricing, priceModal] = useDisclosure();
  const hasSellingPrice = selection.isEnabled && material.unitPriceCents !== null;
  const subtitle = joinDetails(
    hasSellingPrice ? formatLineCalculation(line) : formatLineQuantity(line),
    `${material.addedByName}, ${formatDate(material.addedAt)}`,
    material.photoId !== null && photoUrl === null && "Photo still on the phone",
  );
  return (
    <BillingRow
      item={item}
      selection={selection}
      title={line.description}
      subtitle={subtitle}
      menuItems={<Menu.Item onClick={priceModal.open}>Edit</Menu.Item>}
    >
      {photoUrl !== null && <PhotoThumbnail url={photoUrl} description={line.description} />}
      {item.status === "unpriced" && (
        <Button
          size="sm"
          px="sm"
          leftSection={<TagIcon size={16} weight="bold" />}
          onClick={priceModal.open}
          {...getToneProps("warning")}
        >
          Set a price
        </Button>
      )}
      {isPricing && <MaterialPriceModal item={item} onClose={priceModal.close} />}
    </BillingRow>
  );
}
