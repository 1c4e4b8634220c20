import { formatBarcode } from "@utebook/domain/barcodes";
import { joinDetails } from "@utebook/domain/textFormats";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { Text } from "../ui/Text";
import { useAnnouncement } from "../ui/useAnnouncement";
import { CatalogueNotice } from "./CatalogueNotice";

interface NoMatchPanelProps {
  barcode: string;
  onTakePhoto: () => void;
  onSearch: () => void;
  onScanAgain: () => void;
}

const TITLE = "Not in catalogues, take a photo?";

export function NoMatchPanel({
  barcode,
  onTakePhoto,
  onSearch,
  onScanAgain,
}: NoMatchPanelProps): ReactNode {
  useAnnouncement(TITLE);
  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {TITLE}
        </Text>
        <Text variant="secondary" color="muted">
          {joinDetails(formatBarcode(barcode), "The office will price it.")}
        </Text>
      </View>
      <CatalogueNotice />
      <Button
        label="Photo instead"
        size="large"
        icon={CameraIcon}
        iconWeight="fill"
        onPress={onTakePhoto}
      />
      <Columns>
        <Button label="Search" variant="secondary" onPress={onSearch} />
        <Button label="Scan again" variant="secondary" onPress={onScanAgain} />
      </Columns>
    </>
  );
}
