import { getLineTotalCents } from "@utebook/domain/lineTotal";
import { formatCents } from "@utebook/domain/money";
import { joinDetails } from "@utebook/domain/textFormats";
import { router } from "expo-router";
import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { PackageIcon } from "phosphor-react-native/src/icons/Package";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import type { LocalMaterialLine } from "../entities/materials";
import { getPhotoFileName } from "../entities/photo";
import { AttachmentThumbnail } from "../photos/AttachmentThumbnail";
import { useSession } from "../session/contexts";
import { useScaledWidth } from "../ui/fontScale";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { layout } from "../ui/layout";
import { Row } from "../ui/Row";
import { SyncStateIcon } from "../ui/SyncStateChip";
import { Text } from "../ui/Text";
import { useColors } from "../ui/theme";
import { formatDescription, formatLineAuthor, formatLineQuantity } from "./lineLabels";
import { canEditLine } from "./materialLines";
import { UnpricedChip } from "./UnpricedChip";
import { useLineActions } from "./useLineActions";

interface LineProps {
  line: LocalMaterialLine;
}

const ACTION_WIDTH = 112;
// A narrower screen needs the tile's space for the description.
const TILE_MIN_SCREEN_WIDTH = 340;

function LineTile({ line }: LineProps): ReactNode {
  if (line.status === "invoiced") {
    return <IconTile icon={LockKeyIcon} />;
  }
  if (line.photoId !== null) {
    return (
      <AttachmentThumbnail fileName={getPhotoFileName(line.photoId)} fallbackIcon={CameraIcon} />
    );
  }
  return <IconTile icon={line.barcode === null ? PackageIcon : BarcodeIcon} />;
}

function LineAmount({ line }: LineProps): ReactNode {
  return (
    <View style={layout.tightRow}>
      <SyncStateIcon syncState={line.rejection ? "rejected" : line.syncState} />
      {line.unitPriceCents === null ? (
        <UnpricedChip />
      ) : (
        <Text variant="strong" color={line.status === "invoiced" ? "muted" : "text"}>
          {formatCents(getLineTotalCents(line))}
        </Text>
      )}
    </View>
  );
}

/** Screen readers skip this; they remove a line on its own screen. */
function RemoveAction(): ReactNode {
  const backgroundColor = useColors().dangerSurface;
  return (
    <View aria-hidden style={[layout.center, styles.action, { backgroundColor }]}>
      <Icon icon={TrashIcon} color="danger" weight="bold" />
      <Text variant="caption" color="danger">
        Remove
      </Text>
    </View>
  );
}

/** In a list that recycles rows, key it by line so that a swipe cannot carry over to another. */
export function MaterialRow({ line }: LineProps): ReactNode {
  const { workerId } = useSession();
  const { removeLine } = useLineActions();
  const backgroundColor = useColors().surface;
  const isTileShown = useScaledWidth() >= TILE_MIN_SCREEN_WIDTH;
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A pointer that drags the row is still over it on release, which would also count as a press.
  const isSwiping = useRef(false);

  function openLine(): void {
    if (!isSwiping.current) {
      router.navigate(`/material/${line.id}`);
    }
  }

  const row = (
    <Row
      title={formatDescription(line.description)}
      subtitle={joinDetails(
        formatLineQuantity(line),
        line.status === "invoiced" && "Invoiced",
        line.addedByWorkerId !== workerId && `Added by ${formatLineAuthor(line)}`,
      )}
      leading={isTileShown && <LineTile line={line} />}
      value={<LineAmount line={line} />}
      onPress={openLine}
    />
  );

  async function handleSwipe(): Promise<void> {
    if (!(await removeLine(line))) {
      swipeableRef.current?.close();
    }
  }

  if (!canEditLine(line, workerId)) {
    return row;
  }
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor }}
      renderRightActions={() => <RemoveAction />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={handleSwipe}
    >
      {row}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, gap: 2 },
});
