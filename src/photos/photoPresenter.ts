import { CameraIcon } from "phosphor-react-native/src/icons/Camera";

import { type Photo, photoEntity } from "../entities/photo";
import type { RecordPresenter } from "../session/recordPresenter";
import { formatInstant } from "../ui/dateFormats";

export const photoPresenter: RecordPresenter<Photo> = {
  entity: photoEntity,
  summarizeRecord: ({ takenAt }) => ({
    icon: CameraIcon,
    title: "Photo",
    subtitle: formatInstant(takenAt),
  }),
};
