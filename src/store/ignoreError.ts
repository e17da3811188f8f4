/** A rejection handler for a failure that is retried later or reported elsewhere. */
export function ignoreError(): void {}
