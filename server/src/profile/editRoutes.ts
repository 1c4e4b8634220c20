import { randomUUID } from "node:crypto";

import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema, noContentSchema } from "../http/schemas";
import { saveOfficeBankAccount } from "./bankAccount";
import { contactDetailsGroup } from "./contactDetails";
import { saveDetails } from "./detailGroup";
import {
  bankAccountFieldsSchema,
  contactDetailFieldsSchema,
  officeTaxFieldsSchema,
  superFundFieldsSchema,
} from "./schemas";
import { superFundGroup } from "./superFund";
import { taxDetailsGroup } from "./taxDetails";

const EDIT_SCHEMA = { params: idParamsSchema, response: { 204: noContentSchema } };

export function registerDetailEditRoutes(app: OfficeApp, context: OfficeContext): void {
  app.put(
    "/workers/:id/contact-details",
    { schema: { ...EDIT_SCHEMA, body: contactDetailFieldsSchema } },
    ({ params, body }, reply) => {
      saveDetails(context, contactDetailsGroup, { workerId: params.id, payload: body });
      return reply.code(204).send();
    },
  );

  app.put(
    "/workers/:id/bank-account",
    { schema: { ...EDIT_SCHEMA, body: bankAccountFieldsSchema } },
    ({ params, body }, reply) => {
      saveOfficeBankAccount(context, params.id, body);
      return reply.code(204).send();
    },
  );

  app.put(
    "/workers/:id/tax-details",
    { schema: { ...EDIT_SCHEMA, body: officeTaxFieldsSchema } },
    ({ params, body }, reply) => {
      const payload = { ...body, numberId: randomUUID() };
      saveDetails(context, taxDetailsGroup, { workerId: params.id, payload });
      return reply.code(204).send();
    },
  );

  app.put(
    "/workers/:id/super-fund",
    { schema: { ...EDIT_SCHEMA, body: superFundFieldsSchema } },
    ({ params, body }, reply) => {
      saveDetails(context, superFundGroup, { workerId: params.id, payload: body });
      return reply.code(204).send();
    },
  );
}
