import type { Feature } from "../feature";
import { bankAccountGroup } from "./bankAccount";
import { contactDetailsGroup } from "./contactDetails";
import { createDetailEntity } from "./detailGroup";
import { registerDetailEditRoutes } from "./editRoutes";
import { registerDetailReviewRoutes } from "./reviewRoutes";
import { superFundGroup } from "./superFund";
import { taxDetailsGroup } from "./taxDetails";

export const profileFeature: Feature = {
  entities: [
    createDetailEntity(contactDetailsGroup),
    createDetailEntity(bankAccountGroup),
    createDetailEntity(taxDetailsGroup),
    createDetailEntity(superFundGroup),
  ],
  registerConsoleRoutes(app, context) {
    registerDetailReviewRoutes(app, context);
    registerDetailEditRoutes(app, context);
  },
};
