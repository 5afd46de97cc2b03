/** A problem that whoever runs the server can mend. It is printed as one line, with no stack. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}
