import { useNavigation } from "expo-router";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "../ui/Button";
import { StackHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { navigateBack } from "../ui/navigation";
import { usePrompt } from "../ui/PromptProvider";
import { Screen, ScrollBody } from "../ui/Screen";
import { Text } from "../ui/Text";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import { useAnnouncement } from "../ui/useAnnouncement";
import { CropEditor } from "./CropEditor";
import { rotateClockwise } from "./cropGeometry";
import { DocketOptionButtons } from "./DocketOptionButtons";
import { PageStrip } from "./PageStrip";
import type { Scan, ScanPage, ScanStore } from "./scanStore";
import { useExclusiveAction } from "./useExclusiveAction";

interface PageReviewScreenProps {
  scan: Scan;
  store: ScanStore;
  page: ScanPage;
  onSelectPage: (pageIndex: number) => void;
  onOpenCamera: (pageIndex: number) => void;
}

export function PageReviewScreen({
  scan,
  store,
  page,
  onSelectPage,
  onOpenCamera,
}: PageReviewScreenProps): ReactNode {
  const navigation = useNavigation();
  const runAction = useAction();
  const { isBusy: isSending, runExclusiveAction } = useExclusiveAction();
  const showPrompt = usePrompt();
  const showToast = useToast();
  const pageIndex = scan.pages.indexOf(page);
  const title = `Page ${pageIndex + 1} of ${scan.pages.length}`;
  const rotationLabel =
    page.rotationDegrees === 0 ? "not rotated" : `rotated ${page.rotationDegrees} degrees`;
  useAnnouncement(`${title}, ${rotationLabel}`);

  function confirmDelete(): void {
    showPrompt({
      title: `Delete page ${pageIndex + 1}?`,
      message: "Its photo is removed from this docket.",
      actions: [
        { label: "Keep it" },
        {
          label: "Delete",
          variant: "destructive",
          onPress: () => runAction(() => store.deletePage(page.id)),
        },
      ],
    });
  }

  async function sendScan(): Promise<void> {
    if (await runExclusiveAction(() => store.sendScan())) {
      showToast({ message: "Docket saved for the office." });
      if (navigation.isFocused()) {
        navigateBack();
      }
    }
  }

  const header = (
    <StackHeader title={title} exit="close">
      <IconButton
        icon={ArrowClockwiseIcon}
        label="Rotate page"
        onPress={() => runAction(() => store.editPage(page.id, rotateClockwise))}
      />
      <IconButton icon={TrashIcon} label="Delete page" onPress={confirmDelete} />
    </StackHeader>
  );
  return (
    <View style={[layout.fill, { pointerEvents: isSending ? "none" : "auto" }]}>
      <Screen
        header={header}
        footer={
          <Button label="Send to office" size="large" isBusy={isSending} onPress={sendScan} />
        }
      >
        <ScrollBody>
          <CropEditor
            page={page}
            onChange={(crop) => void runAction(() => store.editPage(page.id, () => ({ crop })))}
          />
          <Text variant="secondary" color="muted" isCentered>
            Drag a corner, or tap where it goes.
          </Text>
          <View style={layout.row}>
            <PageStrip
              pages={scan.pages}
              selectedIndex={pageIndex}
              onSelect={onSelectPage}
              onAdd={() => onOpenCamera(scan.pages.length)}
            />
            <Button
              label="Retake"
              variant="secondary"
              size="compact"
              onPress={() => onOpenCamera(pageIndex)}
            />
          </View>
          <DocketOptionButtons
            options={scan}
            onChange={(options) => runAction(() => store.setOptions(options))}
          />
        </ScrollBody>
      </Screen>
    </View>
  );
}
