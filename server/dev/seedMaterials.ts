import type { OfficeContext } from "../src/context";

export async function seedMaterials(_context: OfficeContext): Promise<void> {}
