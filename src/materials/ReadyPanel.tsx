import { SAMPLE_BARCODES } from "@utebook/domain/sampleCatalogue";
import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useSession } from "../session/contexts";
import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { PAGE_MARGIN } from "../ui/theme";
import { CatalogueNotice } from "./CatalogueNotice";

interface ReadyPanelProps {
  isCameraDenied: boolean;
  onTakePhoto: () => void;
  onSearch: () => void;
  onScan: (barcode: string) => void;
}

function SampleBarcodes({ onScan }: Pick<ReadyPanelProps, "onScan">): ReactNode {
  return (
    <>
      <SectionLabel title="Sample barcodes" detail="Tap to scan" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.samples}
        contentContainerStyle={styles.sampleContent}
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
      <SectionLabel title="No barcode" />
    </>
  );
}

export function ReadyPanel({
  isCameraDenied,
  onTakePhoto,
  onSearch,
  onScan,
}: ReadyPanelProps): ReactNode {
  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {isCameraDenied ? "Find the part by name" : "Point at a barcode"}
        </Text>
        <Text variant="secondary" color="muted">
          Each part goes straight on the job, with or without signal.
        </Text>
      </View>
      <CatalogueNotice />
      {useSession().mode === "sample" && <SampleBarcodes onScan={onScan} />}
      <Columns minWidth={160}>
        <Button label="Search" variant="secondary" icon={MagnifyingGlassIcon} onPress={onSearch} />
        <Button label="Photo instead" variant="secondary" icon={CameraIcon} onPress={onTakePhoto} />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  samples: { marginHorizontal: -PAGE_MARGIN },
  sampleContent: { gap: 8, paddingHorizontal: PAGE_MARGIN },
});
