/** A native module's rejection carries a `code`. An Expo module derives it from the exception's class name. */
export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
