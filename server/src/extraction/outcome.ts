/** `message` is written for the worker who sent the file. */
export type ExtractionOutcome<TValue> =
  | { status: "succeeded"; value: TValue }
  | { status: "failed"; code: UnreadableFileCode; message: string };

const MESSAGES = {
  passwordRequired: "It needs a password. Ask the supplier for a copy without one.",
  damagedPdf: "The PDF is damaged. Download it again, or scan a printed copy.",
  damagedImage: "The photo couldn’t be opened. Take it again.",
};

type UnreadableFileCode = keyof typeof MESSAGES;

/** The file's content cannot be decoded, so a retry would fail in the same way. */
export class UnreadableFileError extends Error {
  constructor(
    readonly code: UnreadableFileCode,
    cause?: unknown,
  ) {
    super(`The file cannot be decoded: ${code}`, { cause });
  }
}

/** Converts an `UnreadableFileError` into a failed outcome. Any other error propagates. */
export async function createOutcome<TValue>(
  getValue: () => Promise<TValue>,
): Promise<ExtractionOutcome<TValue>> {
  try {
    return { status: "succeeded", value: await getValue() };
  } catch (error) {
    if (error instanceof UnreadableFileError) {
      return { status: "failed", code: error.code, message: MESSAGES[error.code] };
    }
    throw error;
  }
}
