import { SAMPLE_BARCODES } from "@utebook/domain/sampleCatalogue";
import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "../ui/Button";
import { GAP, PAGE_MARGIN } from "../ui/theme";

/** Lets someone with no product at hand try each outcome of a scan. */
export function SampleBarcodes({ onScan }: { onScan: (barcode: string) => void }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {SAMPLE_BARCODES.map(({ label, barcode }) => (
        <Button
          key={barcode}
          label={label}
          variant="secondary"
          size="compact"
          icon={BarcodeIcon}
          onPress={() => onScan(barcode)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: PAGE_MARGIN, paddingBottom: GAP },
});
