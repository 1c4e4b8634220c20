import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { useCameraPermission } from "../device/useCameraPermission";
import { formatShortJobTitle } from "../jobs/jobLabels";
import { useSession } from "../session/contexts";
import { FIXED_AREA_MAX_FONT_SCALE, MaxFontScaleContext } from "../ui/fontScale";
import { PaletteContext } from "../ui/theme";
import { CatalogueSearchSheet } from "./CatalogueSearchSheet";
import { MatchPanel } from "./MatchPanel";
import { NoMatchPanel } from "./NoMatchPanel";
import type { CatalogueItem } from "./products";
import { ReadyPanel } from "./ReadyPanel";
import { SampleBarcodes } from "./SampleBarcodes";
import { ScannerLayout } from "./ScannerLayout";
import { SupplierSheet } from "./SupplierSheet";
import { useJobLines, useRouteJob } from "./useMaterials";
import { useScanner } from "./useScanner";

export function ScannerScreen(): ReactNode {
  const { mode } = useSession();
  const job = useRouteJob();
  const permission = useCameraPermission();
  const scanner = useScanner(job.id);
  const { addedLines, unknownBarcode } = scanner;
  const [openSheet, setOpenSheet] = useState<"search" | "supplier" | null>(null);
  const scannedLines = useJobLines(job.id).filter(
    ({ id, status }) => status === "draft" && addedLines.some(({ lineId }) => lineId === id),
  );
  const lastAddedLine = addedLines.at(-1);
  const line = scannedLines.find(({ id }) => id === lastAddedLine?.lineId);
  const offers = lastAddedLine?.offers ?? [];
  const openSearch = (): void => setOpenSheet("search");

  function closeSheet(): void {
    Keyboard.dismiss();
    setOpenSheet(null);
  }

  function selectItem(item: CatalogueItem): void {
    // A closing sheet can still be tapped, which would add the item twice.
    if (openSheet === "search") {
      closeSheet();
      scanner.addItem(item);
    }
  }

  function openPhotoForm(description = ""): void {
    closeSheet();
    const lineId = scanner.startPhotoLine();
    const params = { jobId: job.id, lineId, barcode: unknownBarcode ?? "", description };
    router.navigate({ pathname: "/material/photo", params });
  }

  function renderPanel(): ReactNode {
    if (unknownBarcode !== null) {
      return (
        <NoMatchPanel
          key={unknownBarcode}
          barcode={unknownBarcode}
          onTakePhoto={openPhotoForm}
          onSearch={openSearch}
          onScanAgain={scanner.clearUnknownBarcode}
        />
      );
    }
    return line ? (
      <MatchPanel
        key={addedLines.length}
        line={line}
        isIncrement={lastAddedLine?.isIncrement ?? false}
        offerCount={offers.length}
        addedCount={scannedLines.length}
        onChangeSupplier={() => setOpenSheet("supplier")}
      />
    ) : (
      <ReadyPanel
        isCameraDenied={permission.isDenied}
        onTakePhoto={openPhotoForm}
        onSearch={openSearch}
      />
    );
  }

  return (
    <PaletteContext value="dark">
      <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
        <ScannerLayout
          title={`Add to ${formatShortJobTitle(job)}`}
          permission={permission}
          toolbar={mode === "sample" && <SampleBarcodes onScan={scanner.addBarcode} />}
          frameColor={unknownBarcode === null ? "accent" : "warning"}
          onCodeScanned={(code) =>
            scanner.handleCode(code, openSheet !== null || Keyboard.isVisible())
          }
          onSearch={openSearch}
        >
          {renderPanel()}
        </ScannerLayout>
      </MaxFontScaleContext>
      <CatalogueSearchSheet
        isOpen={openSheet === "search"}
        onClose={closeSheet}
        onSelect={selectItem}
        onTakePhoto={openPhotoForm}
      />
      {line && (
        <SupplierSheet
          line={line}
          offers={offers}
          isOpen={openSheet === "supplier"}
          onClose={closeSheet}
        />
      )}
    </PaletteContext>
  );
}
