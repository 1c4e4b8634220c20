import type { OfficeContext } from "../context";
import { searchQuerySchema } from "../database/search";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema, noContentSchema } from "../http/schemas";
import { contactInputSchema, contactSearchResultSchema } from "./schemas";
import { searchContacts } from "./searchContacts";
import { deleteContact, updateContact } from "./service";

export function registerContactRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;

  app.get(
    "/contacts",
    { schema: { querystring: searchQuerySchema, response: { 200: contactSearchResultSchema } } },
    ({ query }) => searchContacts(database, query),
  );

  app.put(
    "/contacts/:id",
    {
      schema: {
        params: idParamsSchema,
        body: contactInputSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, body }, reply) => {
      updateContact(database, params.id, body);
      return reply.code(204).send();
    },
  );

  app.delete(
    "/contacts/:id",
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    async ({ params }, reply) => {
      deleteContact(context, params.id);
      return reply.code(204).send();
    },
  );
}
