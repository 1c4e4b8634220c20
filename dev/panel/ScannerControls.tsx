import { formatBarcode } from "@utebook/domain/barcodes";
import { SAMPLE_BARCODES } from "@utebook/domain/sampleCatalogue";
import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "../../src/ui/Button";
import { layout } from "../../src/ui/layout";
import { SectionLabel } from "../../src/ui/SectionLabel";
import { TextField } from "../../src/ui/TextField";

export function ScannerControls(): ReactNode {
  return (
    <>
      <SectionLabel title="Barcodes" detail="Open a job, then Add material" />
      <View style={layout.wrappingRow}>
        {SAMPLE_BARCODES.map(({ label, barcode }) => (
          <Button
            key={barcode}
            label={label}
            variant="secondary"
            size="compact"
            icon={BarcodeIcon}
            onPress={() => window.previewControls?.scanCode(formatBarcode(barcode), "ean13")}
          />
        ))}
      </View>
      <TextField
        label="Another barcode"
        placeholder="Type it and press Enter"
        onSubmitEditing={(event) => window.previewControls?.scanCode(event.nativeEvent.text)}
      />
    </>
  );
}
