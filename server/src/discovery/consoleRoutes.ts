import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { listAddresses } from "../office/addresses";

export function registerAddressRoutes(app: OfficeApp, { config }: OfficeContext): void {
  app.get("/addresses", { schema: { response: { 200: z.array(z.string()) } } }, () =>
    listAddresses(config.host),
  );
}
