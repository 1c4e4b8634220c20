import { expect, it } from "vitest";

import { ApiError } from "../api/ApiError";
import { mapFormErrors } from "./formErrors";

function createError(fieldErrors?) {
  return new ApiError({ code: "invalidInput", message: "Check the form.", fieldErrors }, 400);
}

it("assigns a nested path to its field", () => {
  const errors = mapFormErrors(createError({ "lines.0.qty": "Too low." }), ["lines"]);

  expect(errors).toEqual({ fieldErrors: { "lines.0.qty": "Too low." }, formError: null });
});

it("reports an error for an absent field on the form", () => {
  const errors = mapFormErrors(createError({ id: "Invalid." }), ["displayName"]);

  expect(errors.formError).toBe("Check the form.");
});

it("reports an error without fields on the form", () => {
  expect(mapFormErrors(createError(), ["displayName"]).formError).toBe("Check the form.");
});

it("asks for another submission after the session expired", () => {
  const error = new ApiError({ code: "signedOut", message: "Sign in to continue." }, 401);

  expect(mapFormErrors(error, []).formError).toBe(
    "You were signed out, so this wasn’t saved. Try again.",
  );
});
