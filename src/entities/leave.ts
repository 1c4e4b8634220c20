import type { EntityDefinition } from "../sync/entityDefinition";

export const LEAVE_ENTITIES: EntityDefinition[] = [];
