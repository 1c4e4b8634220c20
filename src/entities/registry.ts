import type { EntityDefinition } from "../sync/entityDefinition";
import { jobEntity } from "./job";
import { shiftEntity } from "./shift";
import { workerEntity } from "./worker";

/** Every synced entity. One that another refers to comes first. */
export const ENTITIES: EntityDefinition[] = [workerEntity, jobEntity, shiftEntity];
