import type { components } from "./schema.generated";

export type Schemas = components["schemas"];
