/** A fault in the operator's file or arguments. Its message is all that needs showing. */
export class ImportError extends Error {}
