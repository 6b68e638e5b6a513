/** What a native module rejects with. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
