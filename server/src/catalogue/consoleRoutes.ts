import { z } from "zod";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { noContentSchema } from "../http/schemas";
import { listPriceLists } from "./imports";
import { listManualItems, removeManualItem } from "./manualItems";
import { catalogueOverviewSchema } from "./schemas";

export function registerCatalogueConsoleRoutes(app: OfficeApp, { database }: OfficeContext): void {
  app.get("/catalogue", { schema: { response: { 200: catalogueOverviewSchema } } }, () => ({
    priceLists: listPriceLists(database),
    manualItems: listManualItems(database),
  }));

  app.delete(
    "/catalogue/manual-items",
    {
      schema: {
        querystring: z.object({ barcode: z.string() }),
        response: { 204: noContentSchema },
      },
    },
    (request, reply) => {
      removeManualItem(database, request.query.barcode);
      return reply.code(204).send();
    },
  );
}
