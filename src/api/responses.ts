import { z } from "zod";

import type { PinnedResponse } from "../device/transport";
import { parseJson } from "../storage/parseJson";
import { OfficeError } from "./officeError";
import type {
  ApiSchemas,
  CataloguePage,
  PullResponse,
  PushResponse,
  RecordChange,
  Rejection,
} from "./types";

export type ComputerDetails = Pick<ApiSchemas["PullResponse"], "computerName" | "addresses">;

export const rejectionSchema: z.ZodType<Rejection> = z.object({
  reason: z.string(),
  message: z.string(),
});

const errorResponseSchema: z.ZodType<ApiSchemas["ErrorResponse"]> = z.object({
  code: z.string(),
  message: z.string(),
});

const recordChangeSchema: z.ZodType<RecordChange> = z.object({
  entity: z.string(),
  entityId: z.string(),
  changeIds: z.array(z.string()),
  isWritable: z.boolean(),
  record: z.unknown(),
});

const changePageSchema = z.object({
  changes: z.array(recordChangeSchema),
  cursor: z.number(),
  hasMore: z.boolean(),
});

export const pushResponseSchema: z.ZodType<PushResponse> = z.object({
  position: z.string(),
  results: z.array(
    z.object({
      status: z.enum(["accepted", "rejected", "locked"]),
      rejection: rejectionSchema.nullable(),
      change: recordChangeSchema.nullable(),
    }),
  ),
  page: changePageSchema.optional(),
});

export const pullResponseSchema: z.ZodType<PullResponse & ComputerDetails> = z.object({
  position: z.string(),
  ...changePageSchema.shape,
  computerName: z.string(),
  addresses: z.array(z.ipv4()),
});

export const cataloguePageSchema: z.ZodType<CataloguePage> = z.object({
  revision: z.string().nullable(),
  isSnapshot: z.boolean(),
  shards: z.array(z.object({ index: z.number(), lines: z.string() })),
  nextShardIndex: z.number().nullable(),
});

/** Throws the office's refusal when `response` has no 2xx status. */
export function requireSuccess({ status, body }: PinnedResponse): void {
  if (status >= 200 && status < 300) {
    return;
  }
  // Some HTTP clients drop the body of a 401, so its status alone decides.
  if (status === 401) {
    throw new OfficeError("unauthorized", "This phone is not paired with the computer.", status);
  }
  const error = parseJson(body, errorResponseSchema);
  throw error
    ? new OfficeError(error.code, error.message, status)
    : new OfficeError("invalidResponse", `The response with status ${status} has no error body`);
}

export function parseResponse<TBody>(response: PinnedResponse, schema: z.ZodType<TBody>): TBody {
  const body = parseJson(response.body, schema);
  if (body === undefined) {
    throw new OfficeError("invalidResponse", "The response body does not match its schema");
  }
  return body;
}
