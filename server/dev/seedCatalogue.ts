import type { OfficeContext } from "../src/context";

export async function seedCatalogue(_context: OfficeContext): Promise<void> {}
