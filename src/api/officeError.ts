/** A request that got no usable answer, or that the office refused. */
export class OfficeError extends Error {
  constructor(
    /** `unreachable`, `identityChanged`, `invalidResponse`, or the code in the office's response. */
    readonly code: string,
    message: string,
    /** The HTTP status when the office refused the request. `message` is then for the worker. */
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

export function hasOfficeErrorCode(error: unknown, code: string): boolean {
  return error instanceof OfficeError && error.code === code;
}
