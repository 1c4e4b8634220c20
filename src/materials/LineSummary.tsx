import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { MaterialLine } from "../entities/materials";
import { Text } from "../ui/Text";
import { formatDescription, formatPriceNote } from "./lineLabels";

export function LineSummary({ line }: { line: MaterialLine }): ReactNode {
  const source = joinDetails(line.supplierName, line.sku);
  return (
    <View>
      <Text role="heading" variant="heading">
        {formatDescription(line.description)}
      </Text>
      {source !== "" && (
        <Text variant="secondary" color="muted">
          {source}
        </Text>
      )}
      <Text variant="secondary" color="muted">
        {formatPriceNote(line)}
      </Text>
    </View>
  );
}
