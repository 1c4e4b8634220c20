import { MAX_DOCKET_PAGE_COUNT } from "@utebook/domain/limits";
import { formatCount } from "@utebook/domain/textFormats";
import { router } from "expo-router";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import { IdentificationCardIcon } from "phosphor-react-native/src/icons/IdentificationCard";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner, type LabelledAction } from "../ui/Banner";
import { Card, SummaryCard } from "../ui/Card";
import { Columns } from "../ui/Columns";
import { useIsLargeText } from "../ui/fontScale";
import { Icon, type IconComponent } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { layout } from "../ui/layout";
import { usePrompt } from "../ui/PromptProvider";
import { ScalePressable } from "../ui/ScalePressable";
import { Text } from "../ui/Text";
import { RADIUS, useColors } from "../ui/theme";
import { useAction } from "../ui/useAction";
import { useScan } from "./ScanProvider";
import { usePdfPicker } from "./usePdfPicker";

function ActionTile({ icon, label, onPress }: LabelledAction & { icon: IconComponent }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <ScalePressable accessibilityLabel={label} onPress={() => onPress()} style={styles.tile}>
      <Card style={[styles.tileCard, isLargeText && layout.row]}>
        <IconTile icon={icon} />
        <Text variant="strong" style={layout.shrink}>
          {label}
        </Text>
      </Card>
    </ScalePressable>
  );
}

export function CaptureButtons(): ReactNode {
  const colors = useColors();
  const { scan, store } = useScan();
  const pickPdf = usePdfPicker();
  const runAction = useAction();
  const showPrompt = usePrompt();
  const pageCount = scan?.pages.length ?? 0;
  const scanLabel = pageCount > 0 ? "Finish docket" : "Scan docket";
  const scanDetail =
    pageCount > 0
      ? `${formatCount(pageCount, "page")} so far`
      : `Up to ${MAX_DOCKET_PAGE_COUNT} pages`;

  function confirmDiscard(): void {
    showPrompt({
      title: "Discard this docket?",
      message: "It hasn’t been sent, so its photos can’t be brought back.",
      actions: [
        { label: "Keep it" },
        {
          label: "Discard docket",
          variant: "destructive",
          onPress: () => runAction(() => store.discardScan()),
        },
      ],
    });
  }

  return (
    <View style={layout.column}>
      <ScalePressable
        accessibilityLabel={pageCount > 0 ? `${scanLabel}, ${scanDetail}` : scanLabel}
        onPress={() => router.navigate("/captures/docket")}
      >
        <SummaryCard style={[layout.row, styles.scanCard]}>
          <View style={[layout.center, styles.scanIcon, { backgroundColor: colors.accent }]}>
            <Icon icon={ReceiptIcon} size={30} color="onAccent" weight="fill" />
          </View>
          <View style={layout.fill}>
            <Text variant="heading">{scanLabel}</Text>
            <Text variant="secondary" color="muted">
              {scanDetail}
            </Text>
          </View>
          <Icon icon={CaretRightIcon} weight="bold" />
        </SummaryCard>
      </ScalePressable>
      {pageCount > 0 && (
        <Banner
          message="This docket hasn’t been sent."
          icon={WarningIcon}
          tone="warning"
          actions={[{ label: "Discard", onPress: confirmDiscard }]}
        />
      )}
      <Columns>
        <ActionTile icon={FilePdfIcon} label="Pick PDF" onPress={pickPdf} />
        <ActionTile
          icon={IdentificationCardIcon}
          label="Scan business card"
          onPress={() => router.navigate("/captures/card")}
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  scanCard: { padding: 20 },
  scanIcon: { width: 64, height: 64, borderRadius: RADIUS.full },
  tile: { flexGrow: 1 },
  tileCard: { flexGrow: 1, paddingLeft: 14, paddingRight: 6 },
});
