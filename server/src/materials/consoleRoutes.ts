import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema } from "../http/schemas";
import { priceMaterialLine } from "./priceMaterialLine";
import { materialLineSchema, materialPricingSchema } from "./schemas";
import { toMaterialLine } from "./store";

export function registerMaterialRoutes(app: OfficeApp, context: OfficeContext): void {
  app.put(
    "/material-lines/:id/price",
    {
      schema: {
        params: idParamsSchema,
        body: materialPricingSchema,
        response: { 200: materialLineSchema },
      },
    },
    ({ params, body }) =>
      toMaterialLine(context.database, priceMaterialLine(context, params.id, body)),
  );
}
