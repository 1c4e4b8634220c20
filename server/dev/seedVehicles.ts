import type { OfficeContext } from "../src/context";

export async function seedVehicles(_context: OfficeContext): Promise<void> {}
