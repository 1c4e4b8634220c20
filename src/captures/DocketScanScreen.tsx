import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";

import type { ImageFile } from "../device/images";
import { StackHeader } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { PaletteContext } from "../ui/theme";
import { CameraScreen } from "./CameraScreen";
import { PageReviewScreen } from "./PageReviewScreen";
import { useScan } from "./ScanProvider";
import type { Scan, ScanStore } from "./scanStore";

function ScanSteps({ scan, store }: { scan: Scan; store: ScanStore }): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [cameraPageIndex, setCameraPageIndex] = useState<number | null>(null);
  const pageIndex = Math.min(selectedIndex, scan.pages.length - 1);
  const page = scan.pages[pageIndex];
  const newPageIndex = cameraPageIndex ?? 0;

  async function savePage(photo: ImageFile): Promise<void> {
    await store.savePage(newPageIndex, photo);
    setSelectedIndex(newPageIndex);
    setCameraPageIndex(null);
  }

  if (page && cameraPageIndex === null) {
    return (
      <PageReviewScreen
        scan={scan}
        store={store}
        page={page}
        onSelectPage={setSelectedIndex}
        onOpenCamera={setCameraPageIndex}
      />
    );
  }
  return (
    <CameraScreen
      kind="docket"
      title={page ? `Scan page ${newPageIndex + 1}` : "Scan docket"}
      onPhoto={savePage}
      onCancel={page && (() => setCameraPageIndex(null))}
    />
  );
}

export function DocketScanScreen(): ReactNode {
  const { scan, store } = useScan();
  return (
    <PaletteContext value="dark">
      {/* The swipe back would take over drags of the crop handles. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {scan ? (
        <ScanSteps scan={scan} store={store} />
      ) : (
        <Screen header={<StackHeader title="Scan docket" exit="close" />}>{null}</Screen>
      )}
    </PaletteContext>
  );
}
