import { normalizeBarcode } from "@utebook/domain/barcodes";
import { useState } from "react";

import type { ScannedCode } from "../device/camera";
import { getEpochMs } from "../device/clock";
import { useServices } from "../device/ServicesContext";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import type { AddedLine } from "./jobMaterials";
import type { CatalogueItem } from "./products";
import { createScanFilter } from "./scanFilter";
import { useJobMaterials } from "./useMaterials";

interface Scanner {
  /** One entry for each successful scan or pick since the scanner opened, latest last. */
  addedLines: AddedLine[];
  /** The last barcode scanned, when no catalogue has it. */
  unknownBarcode: string | null;
  /** Takes every report from the camera. While `isPaused`, a code is noted but not added. */
  handleCode(code: ScannedCode, isPaused: boolean): void;
  addBarcode(barcode: string): void;
  addItem(item: CatalogueItem): void;
  clearUnknownBarcode(): void;
}

export function useScanner(jobId: string): Scanner {
  const { clock, system } = useServices();
  const jobMaterials = useJobMaterials(jobId);
  const runAction = useAction();
  const showToast = useToast();
  const [isNewInView] = useState(createScanFilter);
  const [addedLines, setAddedLines] = useState<AddedLine[]>([]);
  const [unknownBarcode, setUnknownBarcode] = useState<string | null>(null);

  function showAddedLine(addedLine: AddedLine): void {
    system.playHaptic("success");
    showToast(null);
    setUnknownBarcode(null);
    setAddedLines((earlierLines) => [...earlierLines, addedLine]);
  }

  function addBarcode(barcode: string): void {
    void runAction(async () => {
      const addedLine = await jobMaterials.addBarcode(barcode);
      if (addedLine) {
        showAddedLine(addedLine);
      } else {
        system.playHaptic("warning");
        setUnknownBarcode(barcode);
      }
    });
  }

  function handleCode({ text, format }: ScannedCode, isPaused: boolean): void {
    const barcode = normalizeBarcode(text, format);
    if (barcode !== null && isNewInView(barcode, getEpochMs(clock)) && !isPaused) {
      addBarcode(barcode);
    }
  }

  return {
    addedLines,
    unknownBarcode,
    handleCode,
    addBarcode,
    addItem: (item) => void runAction(() => jobMaterials.addItem(item).then(showAddedLine)),
    clearUnknownBarcode: () => setUnknownBarcode(null),
  };
}
