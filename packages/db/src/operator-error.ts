/** A fault that whoever runs the server can put right. Its message is printed as one line. */
export class OperatorError extends Error {
  override name = 'OperatorError'
}
