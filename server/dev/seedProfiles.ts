import type { OfficeContext } from "../src/context";

export async function seedProfiles(_context: OfficeContext): Promise<void> {}
