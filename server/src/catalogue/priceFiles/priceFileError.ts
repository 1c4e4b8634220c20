/** A file that cannot be imported. Its message is shown to the owner and names the cause. */
export class PriceFileError extends Error {}
