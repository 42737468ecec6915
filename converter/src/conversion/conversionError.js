/** A failure that another attempt would repeat. `reason` is a FailureReason. */
export class ConversionError extends Error {
  constructor(reason, detail) {
    super(detail ? `${reason}: ${detail}` : reason);
    this.reason = reason;
  }
}
