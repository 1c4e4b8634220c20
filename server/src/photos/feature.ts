import type { Feature } from "../feature";
import { photoEntity } from "./entity";
import { registerPhotoDownloadRoute, registerPhotoUploadRoute } from "./routes";

export const photosFeature: Feature = {
  entities: [photoEntity],
  registerPhoneRoutes: registerPhotoUploadRoute,
  registerConsoleRoutes: registerPhotoDownloadRoute,
};
