import { ApiError } from "../api/ApiError";

interface SubmissionErrors {
  fieldErrors: Record<string, string>;
  /** The text that belongs to no field of the form. */
  formError: string | null;
}

/** Splits a failed submission into messages for the fields in `fieldNames` and for the form. */
export function mapFormErrors(error: unknown, fieldNames: string[]): SubmissionErrors {
  if (!(error instanceof ApiError)) {
    console.error(error);
    return { fieldErrors: {}, formError: "Something went wrong. Try again." };
  }
  if (error.code === "signedOut") {
    return { fieldErrors: {}, formError: "You were signed out, so this wasn’t saved. Try again." };
  }
  const paths = Object.keys(error.fieldErrors);
  const hasFieldForEveryError =
    paths.length > 0 && paths.every((path) => fieldNames.includes(path.split(".")[0] ?? path));
  return {
    fieldErrors: error.fieldErrors,
    formError: hasFieldForEveryError ? null : error.message,
  };
}
