import { findAmbiguousCommaError } from "@utebook/domain/decimals";
import { getLineTotalCents } from "@utebook/domain/lineTotal";
import { formatCents } from "@utebook/domain/money";
import {
  addQuantity,
  formatQuantity,
  INVALID_QUANTITY_MESSAGE,
  isValidQuantity,
  parseQuantity,
} from "@utebook/domain/quantity";
import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "../ui/Card";
import { FieldError } from "../ui/Field";
import type { IconComponent } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { TextInput } from "../ui/TextInput";
import { FONTS, GAP, MIN_TOUCH_SIZE, TEXT_VARIANTS, useColors } from "../ui/theme";
import type { Product } from "./products";
import { UnpricedChip } from "./UnpricedChip";

interface QuantityStepperProps {
  text: string;
  /** Without it, the controls are disabled. */
  onChangeText?: (text: string) => void;
  /** Receives a quantity that is not partly typed: after a step, and when the input gains focus. */
  onCommit?: (quantity: number) => void;
  product: Pick<Product, "unitPriceCents" | "unitsPerPrice">;
}

const BUTTON_SIZE = 56;
const MAX_TEXT_LENGTH = 9;
const MAX_TEXT_SCALE = 1.3;
const DIGIT_WIDTH = 14;

/** A quantity that can be stepped or typed, beside the total that it comes to. */
export function QuantityStepper({
  text,
  onChangeText,
  onCommit,
  product,
}: QuantityStepperProps): ReactNode {
  const colors = useColors();
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const isDisabled = onChangeText === undefined;
  const quantity = parseQuantity(text);
  const errorMessage = findAmbiguousCommaError(text) ?? INVALID_QUANTITY_MESSAGE;
  const inputWidth = Math.max(MIN_TOUCH_SIZE, (text.length + 1) * DIGIT_WIDTH * textScale);

  function stepToQuantity(nextQuantity: number): void {
    onChangeText?.(formatQuantity(nextQuantity));
    onCommit?.(nextQuantity);
  }

  function renderStepButton(label: string, icon: IconComponent, delta: number): ReactNode {
    const nextQuantity = addQuantity(quantity ?? 0, delta);
    return (
      <IconButton
        icon={icon}
        label={label}
        size={BUTTON_SIZE}
        isDisabled={isDisabled || !isValidQuantity(nextQuantity)}
        onPress={() => stepToQuantity(nextQuantity)}
      />
    );
  }

  return (
    <>
      <Card isFlush style={[styles.card, quantity === null && { borderColor: colors.danger }]}>
        <View style={[styles.stepper, layout.shrink]}>
          {renderStepButton("Decrease quantity", MinusIcon, -1)}
          <View style={[layout.shrink, { width: inputWidth }]}>
            <TextInput
              accessibilityLabel="Quantity"
              value={text}
              editable={!isDisabled}
              keyboardType="decimal-pad"
              returnKeyType="done"
              maxLength={MAX_TEXT_LENGTH}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              selectTextOnFocus
              onFocus={() => quantity !== null && onCommit?.(quantity)}
              onChangeText={onChangeText}
              style={styles.input}
            />
          </View>
          {renderStepButton("Increase quantity", PlusIcon, 1)}
        </View>
        <View style={styles.total}>
          {product.unitPriceCents === null ? (
            <UnpricedChip />
          ) : (
            <Text variant="heading">
              {quantity === null
                ? "–"
                : formatCents(getLineTotalCents({ ...product, qty: quantity }))}
            </Text>
          )}
        </View>
      </Card>
      <FieldError error={quantity === null ? errorMessage : undefined} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 4, padding: GAP },
  stepper: { flexDirection: "row" },
  input: { textAlign: "center", fontFamily: FONTS.bold, fontSize: TEXT_VARIANTS.heading.fontSize },
  total: { marginLeft: "auto", paddingRight: 4 },
});
