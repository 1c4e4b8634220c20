import createFetchClient from "openapi-fetch";
import createQueryHooks from "openapi-react-query";
import { z } from "zod/mini";

import { ApiError } from "./ApiError";
import type { paths } from "./schema.generated";

const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.optional(z.record(z.string(), z.string())),
});

const fetchClient = createFetchClient<paths>();

fetchClient.use({
  async onResponse({ response }) {
    if (!response.ok) {
      throw new ApiError(errorResponseSchema.parse(await response.json()), response.status);
    }
  },
  onError: () =>
    new ApiError({
      code: "unreachable",
      message: "Utebook Office isn’t answering. Check that it’s running on this computer.",
    }),
});

/** Typed query and mutation hooks. A failed request rejects with an `ApiError`. */
export const api = createQueryHooks(fetchClient);
