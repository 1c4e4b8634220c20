import { joinDetails } from "@utebook/domain/textFormats";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import type { ReactNode } from "react";

import type { MaterialLine } from "../entities/materials";
import { Icon } from "../ui/Icon";
import { Row, RowGroup } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { ItemPrice } from "./ItemPrice";
import { type CatalogueItem, getProductKey } from "./products";
import { useLineActions } from "./useLineActions";

interface SupplierSheetProps {
  line: MaterialLine;
  offers: CatalogueItem[];
  isOpen: boolean;
  onClose: () => void;
}

export function SupplierSheet({ line, offers, isOpen, onClose }: SupplierSheetProps): ReactNode {
  const { updateLine } = useLineActions();
  return (
    <Sheet title="Where did it come from?" isOpen={isOpen} onClose={onClose}>
      <RowGroup>
        {offers.map((offer) => (
          <Row
            key={getProductKey(offer)}
            title={offer.supplierName}
            subtitle={joinDetails(offer.description, offer.sku)}
            leading={
              getProductKey(offer) === getProductKey(line) ? (
                <Icon
                  icon={CheckCircleIcon}
                  label="Chosen"
                  size={24}
                  color="accentText"
                  weight="fill"
                />
              ) : (
                <Icon icon={CircleIcon} size={24} color="muted" />
              )
            }
            value={<ItemPrice item={offer} />}
            onPress={() => updateLine(line.id, offer).then(onClose)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
