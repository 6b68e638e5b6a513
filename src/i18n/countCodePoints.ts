/** Length limits count code points, so that an emoji outside the Basic Multilingual Plane counts once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
