import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { z } from "zod";

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string().describe("Text that a client can show to its user."),
    fieldErrors: z
      .record(z.string(), z.string())
      .optional()
      .describe("Messages keyed by the dotted path of the invalid field."),
  })
  .meta({ id: "ErrorResponse" });

type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** An expected refusal. Its message is shown to the user. */
export class RequestError extends Error {
  constructor(
    readonly statusCode: number,
    readonly response: ErrorResponse,
  ) {
    super(response.message);
  }
}

export function createFieldError(fieldName: string, message: string): RequestError {
  return new RequestError(400, {
    code: "invalidInput",
    message,
    fieldErrors: { [fieldName]: message },
  });
}

/** Returns `row`, or throws a 404 that names `label` ("worker", "job"). */
export function requireRow<TRow>(row: TRow | undefined, label: string): TRow {
  if (row === undefined) {
    throw new RequestError(404, { code: "notFound", message: `That ${label} could not be found.` });
  }
  return row;
}

function toRequestError(error: FastifyError, request: FastifyRequest): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fieldErrors: Record<string, string> = {};
    for (const issue of error.validation) {
      fieldErrors[issue.instancePath.slice(1).replaceAll("/", ".")] ??= issue.message ?? "";
    }
    const message = Object.values(fieldErrors).join(" ");
    return new RequestError(400, { code: "invalidInput", message, fieldErrors });
  }
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    const message = `That is over the limit of ${request.routeOptions.bodyLimit / 1024 ** 2} MB.`;
    return new RequestError(413, { code: "bodyTooLarge", message });
  }
  if (error.code === "SQLITE_FULL" || error.code === "ENOSPC") {
    const message = "The office computer’s disk is full. Free some space and try again.";
    return new RequestError(507, { code: "diskFull", message });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new RequestError(error.statusCode, { code: "badRequest", message: error.message });
  }
  const message = "Something went wrong in Utebook Office. Try again.";
  return new RequestError(500, { code: "internalError", message });
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, response } = toRequestError(error, request);
  if (statusCode >= 500 && !(error instanceof RequestError)) {
    request.log.error(error);
  }
  reply.code(statusCode).send(response);
}
