import { joinDetails } from "@utebook/domain/textFormats";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { MaterialLine } from "../entities/materials";
import { Icon } from "../ui/Icon";
import { Row, RowGroup } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { useColors } from "../ui/theme";
import { ItemPrice } from "./ItemPrice";
import { formatDescription } from "./lineLabels";
import { type CatalogueItem, getProductKey } from "./products";
import { useLineActions } from "./useLineActions";

interface SupplierSheetProps {
  line: MaterialLine;
  offers: CatalogueItem[];
  isOpen: boolean;
  onClose: () => void;
}

interface OfferRowProps {
  offer: CatalogueItem;
  isSelected: boolean;
  onSelect: () => void;
}

function OfferRow({ offer, isSelected, onSelect }: OfferRowProps): ReactNode {
  const colors = useColors();
  const indicator = isSelected ? (
    <Icon icon={CheckCircleIcon} size={24} color="accentText" weight="fill" />
  ) : (
    <Icon icon={CircleIcon} size={24} color="muted" />
  );
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={({ pressed }) => pressed && { backgroundColor: colors.raised }}
    >
      <Row
        title={offer.supplierName}
        subtitle={joinDetails(formatDescription(offer.description), offer.sku)}
        leading={indicator}
        value={<ItemPrice item={offer} />}
      />
    </Pressable>
  );
}

export function SupplierSheet({ line, offers, isOpen, onClose }: SupplierSheetProps): ReactNode {
  const { updateLine } = useLineActions();
  return (
    <Sheet title="Where did it come from?" isOpen={isOpen} onClose={onClose}>
      <View role="radiogroup" aria-label="Supplier">
        <RowGroup>
          {offers.map((offer) => (
            <OfferRow
              key={getProductKey(offer)}
              offer={offer}
              isSelected={getProductKey(offer) === getProductKey(line)}
              onSelect={() => updateLine(line.id, offer).then(onClose)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
