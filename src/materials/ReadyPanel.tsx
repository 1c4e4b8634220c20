import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useSession } from "../session/contexts";
import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { Text } from "../ui/Text";
import { CatalogueNotice } from "./CatalogueNotice";

interface ReadyPanelProps {
  isCameraDenied: boolean;
  onTakePhoto: () => void;
  onSearch: () => void;
}

export function ReadyPanel({ isCameraDenied, onTakePhoto, onSearch }: ReadyPanelProps): ReactNode {
  const { mode } = useSession();
  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {isCameraDenied ? "Add a part by name" : "Point at a barcode"}
        </Text>
        <Text variant="secondary" color="muted">
          {mode === "sample"
            ? "Or tap a sample barcode at the top."
            : "Each part goes straight on the job, even with no signal."}
        </Text>
      </View>
      <CatalogueNotice />
      <Columns>
        <Button label="Search" variant="secondary" onPress={onSearch} />
        <Button
          label={isCameraDenied ? "Type it in" : "Photo instead"}
          variant="secondary"
          style={styles.photoButton}
          onPress={onTakePhoto}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  photoButton: { paddingHorizontal: 4 },
});
