import { normalizeBarcode } from "@utebook/domain/barcodes";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

import type { ScannedCode } from "../device/camera";
import { getEpochMs } from "../device/clock";
import { useServices } from "../device/ServicesContext";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import type { AddedLine } from "./jobMaterials";
import type { CatalogueItem } from "./products";
import { ScanFilter } from "./scanFilter";
import { useJobMaterials } from "./useMaterials";

interface Scanner {
  /** One entry for each scan, search result or photo since the scanner opened, latest last. */
  addedLines: AddedLine[];
  /** The last barcode scanned, when no catalogue has it. */
  unknownBarcode: string | null;
  /** Takes every report from the camera. While `isPaused`, nothing is added. */
  handleCode(code: ScannedCode, isPaused: boolean): void;
  addBarcode(barcode: string): void;
  addItem(item: CatalogueItem): void;
  /** Returns the id for a photographed line, which the scanner shows once it is saved. */
  startPhotoLine(): string;
  clearUnknownBarcode(): void;
}

export function useScanner(jobId: string): Scanner {
  const { clock, random, system } = useServices();
  const jobMaterials = useJobMaterials(jobId);
  const runAction = useAction();
  const showToast = useToast();
  const [scanFilter] = useState(() => new ScanFilter());
  const [addedLines, setAddedLines] = useState<AddedLine[]>([]);
  const [unknownBarcode, setUnknownBarcode] = useState<string | null>(null);
  const photographedBarcode = useRef<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (photographedBarcode.current !== null) {
        scanFilter.recordManualAddition(photographedBarcode.current, getEpochMs(clock));
      }
    }, [clock, scanFilter]),
  );

  function appendLine(addedLine: AddedLine): void {
    setUnknownBarcode(null);
    setAddedLines((earlierLines) => [...earlierLines, addedLine]);
  }

  function showAddedLine(addedLine: AddedLine): void {
    system.playHaptic("success");
    showToast(null);
    appendLine(addedLine);
  }

  function startPhotoLine(): string {
    const lineId = random.createUuid();
    photographedBarcode.current = unknownBarcode;
    appendLine({ lineId, isIncrement: false, offers: [] });
    return lineId;
  }

  function addBarcode(barcode: string): void {
    void runAction(async () => {
      const addedLine = await jobMaterials.addBarcode(barcode);
      if (addedLine) {
        scanFilter.recordMatch(barcode);
        showAddedLine(addedLine);
      } else if (scanFilter.recordNoMatch(barcode, getEpochMs(clock))) {
        system.playHaptic("warning");
        setUnknownBarcode(barcode);
      }
    });
  }

  function addItem(item: CatalogueItem): void {
    if (item.barcode !== null) {
      scanFilter.recordManualAddition(item.barcode, getEpochMs(clock));
    }
    void runAction(async () => showAddedLine(await jobMaterials.addItem(item)));
  }

  function handleCode({ text, format, isVisible }: ScannedCode, isPaused: boolean): void {
    const barcode = normalizeBarcode(text, format);
    if (barcode === null) {
      return;
    }
    const nowMs = getEpochMs(clock);
    if (isPaused) {
      scanFilter.recordPausedDetection(barcode, nowMs);
    } else if (!isVisible) {
      scanFilter.recordHiddenDetection(barcode, nowMs);
    } else if (scanFilter.recordDetection(barcode, nowMs)) {
      addBarcode(barcode);
    }
  }

  return {
    addedLines,
    unknownBarcode,
    handleCode,
    addBarcode,
    addItem,
    startPhotoLine,
    clearUnknownBarcode: () => setUnknownBarcode(null),
  };
}
