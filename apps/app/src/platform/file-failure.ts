type Cause = 'too_large' | 'unreadable' | 'bad_link' | 'unreachable';

/** Why a chosen file or a subscription link gave no text. */
export class FileFailure extends Error {
  readonly reason: Cause;

  constructor(reason: Cause, options?: ErrorOptions) {
    super(`The file could not be read: ${reason}`, options);
    this.name = 'FileFailure';
    this.reason = reason;
  }
}
