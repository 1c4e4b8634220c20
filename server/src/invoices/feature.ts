import type { Feature } from "../feature";
import { registerBillingRoutes } from "./billingRoutes";
import { registerInvoiceRoutes } from "./consoleRoutes";

export const invoicesFeature: Feature = {
  registerConsoleRoutes(app, context) {
    registerBillingRoutes(app, context);
    registerInvoiceRoutes(app, context);
  },
};
