import type { Schemas } from "./types";

/** A failed request. `message` and `fieldErrors` are written for the user. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  /** `statusCode` is undefined when no response arrived. */
  constructor(
    response: Schemas["ErrorResponse"],
    readonly statusCode?: number,
  ) {
    super(response.message);
    this.code = response.code;
    this.fieldErrors = response.fieldErrors ?? {};
  }
}
