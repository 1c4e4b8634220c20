import { CameraIcon } from "phosphor-react-native/src/icons/Camera";

import { type Photo, photoEntity } from "../entities/photo";
import type { RecordPresenter } from "../session/recordPresenter";
import { formatShortDate, formatTime } from "../ui/dateFormats";

export const photoPresenter: RecordPresenter<Photo> = {
  entity: photoEntity,
  summarizeRecord: ({ takenAt }) => ({
    icon: CameraIcon,
    title: "Photo",
    subtitle: `${formatShortDate(takenAt)}, ${formatTime(takenAt)}`,
  }),
};
