import type { EntityDefinition } from "../sync/entityDefinition";
import { CAPTURE_ENTITIES } from "./captures";
import { jobEntity } from "./job";
import { LEAVE_ENTITIES } from "./leave";
import { MATERIAL_ENTITIES } from "./materials";
import { photoEntity } from "./photo";
import { PROFILE_ENTITIES } from "./profile";
import { shiftEntity } from "./shift";
import { VEHICLE_ENTITIES } from "./vehicles";
import { workerEntity } from "./worker";

/** Every synced entity. One that another refers to comes first. */
export const ENTITIES: EntityDefinition[] = [
  workerEntity,
  jobEntity,
  shiftEntity,
  photoEntity,
  ...MATERIAL_ENTITIES,
  ...CAPTURE_ENTITIES,
  ...VEHICLE_ENTITIES,
  ...PROFILE_ENTITIES,
  ...LEAVE_ENTITIES,
];
