import multipart from "@fastify/multipart";
import swagger from "@fastify/swagger";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";
import type { z } from "zod";

import packageJson from "../../package.json" with { type: "json" };
import { errorResponseSchema, handleError } from "./errors";

export type OfficeApp = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds what both Fastify instances share: zod schemas, errors, uploads and OpenAPI output. */
export async function configureApp(app: FastifyInstance): Promise<OfficeApp> {
  app.setValidatorCompiler(validatorCompiler);
  // The type provider's serializer calls `encode`, which bypasses zod's compiled parsers.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (body) =>
        JSON.stringify(schema.parse(body)),
  );
  app.setErrorHandler(handleError);
  app.addHook("onRoute", ({ schema }) => {
    if (schema?.response) {
      schema.response = { ...schema.response, default: errorResponseSchema };
    }
  });
  // `receiveUpload` reports an oversized file itself, after reading the whole request.
  await app.register(multipart, { throwFileSizeLimit: false });
  await app.register(swagger, {
    openapi: { openapi: "3.1.0", info: { title: "Utebook Office", version: packageJson.version } },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  return app.withTypeProvider<ZodTypeProvider>();
}
