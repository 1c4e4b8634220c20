import { z } from "zod";

import type { OfficeContext } from "../context";
import { sendStoredFile } from "../files/storedFiles";
import type { OfficeApp } from "../http/configureApp";
import { idParamsSchema } from "../http/schemas";
import { getPageFileName, getUploadFileName } from "./files";
import { getCapture } from "./store";

const pageParamsSchema = idParamsSchema.extend({ pageIndex: z.coerce.number().int().min(0) });

export function registerCaptureFileRoutes(
  app: OfficeApp,
  { config, database }: OfficeContext,
): void {
  app.get(
    "/captures/:id/pages/:pageIndex",
    { schema: { description: "Returns one page as a JPEG.", params: pageParamsSchema } },
    ({ params }, reply) =>
      sendStoredFile(config, reply, getPageFileName(params.id, params.pageIndex)),
  );

  app.get(
    "/captures/:id/pdf",
    { schema: { description: "Downloads the original file.", params: idParamsSchema } },
    ({ params }, reply) => {
      const fileName = getUploadFileName(getCapture(database, params.id), 0);
      // As an attachment, a supplier's PDF never opens in the console's origin.
      reply.header("content-disposition", `attachment; filename="${fileName}"`);
      return sendStoredFile(config, reply, fileName);
    },
  );
}
