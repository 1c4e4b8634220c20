import { formatQuantity, parseQuantity } from "@utebook/domain/quantity";
import { formatCount } from "@utebook/domain/textFormats";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { StorefrontIcon } from "phosphor-react-native/src/icons/Storefront";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { MaterialLine } from "../entities/materials";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { Columns } from "../ui/Columns";
import { layout } from "../ui/layout";
import { navigateBack } from "../ui/navigation";
import { Text } from "../ui/Text";
import { useAnnouncement } from "../ui/useAnnouncement";
import { formatLineQuantity } from "./lineLabels";
import { LineSummary } from "./LineSummary";
import { QuantityStepper } from "./QuantityStepper";
import { useLineActions } from "./useLineActions";

interface MatchPanelProps {
  line: MaterialLine;
  isIncrement: boolean;
  offerCount: number;
  /** The number of lines added or incremented since the scanner opened. */
  addedCount: number;
  onChangeSupplier: () => void;
}

/** The line that the last scan saved. Each valid quantity is saved at once. */
export function MatchPanel({
  line,
  isIncrement,
  offerCount,
  addedCount,
  onChangeSupplier,
}: MatchPanelProps): ReactNode {
  const { updateLine, removeLine } = useLineActions();
  const [committedQuantity, setCommittedQuantity] = useState(line.qty);
  const [enteredText, setEnteredText] = useState<string | null>(null);
  const quantityText = enteredText ?? formatQuantity(line.qty);
  const newLineLabel = line.unitPriceCents === null ? "Added" : "In catalogue";
  useAnnouncement(`${line.description}, ${formatLineQuantity(line)}`);

  async function changeQuantity(text: string): Promise<void> {
    setEnteredText(text);
    // Invalid text must not leave its last valid prefix saved: `1,200` is typed through `1,20`.
    const qty = parseQuantity(text) ?? committedQuantity;
    if (!(await updateLine(line.id, { qty }))) {
      setEnteredText(null);
    }
  }

  return (
    <>
      <View style={[layout.wrappingRow, styles.status]}>
        <Chip label={isIncrement ? "Added 1 more" : newLineLabel} icon={CheckIcon} tone="success" />
        {offerCount > 1 && !line.isPricedByOffice && (
          <Button
            label={`${offerCount} suppliers`}
            accessibilityLabel={`Choose from ${offerCount} suppliers`}
            variant="secondary"
            size="compact"
            icon={StorefrontIcon}
            onPress={onChangeSupplier}
          />
        )}
      </View>
      <LineSummary line={line} />
      <QuantityStepper
        text={quantityText}
        onChangeText={changeQuantity}
        onCommit={setCommittedQuantity}
        product={line}
      />
      <Columns minWidth={68}>
        <Button label="Remove" variant="secondary" onPress={() => removeLine(line)} />
        <Button
          label="Done"
          isDisabled={parseQuantity(quantityText) === null}
          onPress={navigateBack}
        />
      </Columns>
      <Text variant="secondary" color="muted" isCentered>
        {formatCount(addedCount, "item")} added. Scan the next one any time.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: "center", justifyContent: "space-between" },
});
