/** An error whose message is written for the pilot and is shown as it is. */
export class UserFacingError extends Error {
  /** A second line that names the cause. */
  readonly detail: string;

  constructor(message: string, detail: string) {
    super(message);
    this.detail = detail;
  }
}

export interface ErrorDescription {
  title: string;
  detail: string;
}

const DISK_FULL_PATTERN =
  /ENOSPC|disk is full|no space|enough space|out of space/i;

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Words any error for the pilot. failureTitle names the action that failed. */
export function describeError(
  error: unknown,
  failureTitle: string,
): ErrorDescription {
  if (error instanceof UserFacingError) {
    return { title: error.message, detail: error.detail };
  }
  const message = getErrorMessage(error);
  const detail = DISK_FULL_PATTERN.test(message)
    ? 'This phone is out of storage. Nothing was changed. Free some space and try again.'
    : `Nothing was changed. Please try again.\nCause: ${message}`;
  return { title: failureTitle, detail };
}
