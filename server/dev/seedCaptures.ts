import type { OfficeContext } from "../src/context";

export async function seedCaptures(_context: OfficeContext): Promise<void> {}
