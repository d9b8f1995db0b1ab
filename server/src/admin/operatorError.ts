/** A mistake that the operator can mend. Its message is printed alone, without a stack. */
export class OperatorError extends Error {}
