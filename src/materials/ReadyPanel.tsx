import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useSession } from "../session/contexts";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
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
          {isCameraDenied ? "Find the part by name" : "Point at a barcode"}
        </Text>
        <Text variant="secondary" color="muted">
          {mode === "sample"
            ? "No part handy? Tap a sample at the top."
            : "Each part goes straight on the job, even with no signal."}
        </Text>
      </View>
      <CatalogueNotice />
      <View style={layout.wrappingRow}>
        <Button label="Search" variant="secondary" style={styles.button} onPress={onSearch} />
        <Button
          label="Photo instead"
          variant="secondary"
          style={styles.button}
          onPress={onTakePhoto}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
