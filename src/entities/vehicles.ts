import type { EntityDefinition } from "../sync/entityDefinition";

export const VEHICLE_ENTITIES: EntityDefinition[] = [];
