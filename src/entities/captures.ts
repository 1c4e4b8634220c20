import type { EntityDefinition } from "../sync/entityDefinition";

export const CAPTURE_ENTITIES: EntityDefinition[] = [];
