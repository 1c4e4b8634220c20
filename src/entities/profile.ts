import type { EntityDefinition } from "../sync/entityDefinition";

export const PROFILE_ENTITIES: EntityDefinition[] = [];
