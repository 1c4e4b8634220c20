import type { OfficeContext } from "../context";
import type { OfficeApp } from "../http/configureApp";
import { noContentSchema } from "../http/schemas";
import { passwordChangeSchema } from "../office/schemas";
import { changePassword } from "../office/service";
import { endOtherSessions, PASSWORD_ROUTE_CONFIG } from "../sessions/service";
import { settingsChangesSchema, settingsSchema } from "./schemas";
import { getSettings, updateSettings } from "./service";

export function registerSettingsRoutes(app: OfficeApp, context: OfficeContext): void {
  const { database } = context;

  app.get("/settings", { schema: { response: { 200: settingsSchema } } }, () =>
    getSettings(database),
  );

  app.patch(
    "/settings",
    { schema: { body: settingsChangesSchema, response: { 200: settingsSchema } } },
    (request) => updateSettings(database, request.body),
  );

  app.put(
    "/password",
    {
      config: PASSWORD_ROUTE_CONFIG,
      schema: {
        description: "Ends every session except the caller’s.",
        body: passwordChangeSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await changePassword(context, request.body);
      endOtherSessions(database, request);
      return reply.code(204).send();
    },
  );
}
