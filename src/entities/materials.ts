import type { EntityDefinition } from "../sync/entityDefinition";

export const MATERIAL_ENTITIES: EntityDefinition[] = [];
