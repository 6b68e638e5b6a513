/** Fills a field to its limit. */
export function repeatToLength(text: string, length: number): string {
  return text.repeat(length).slice(0, length);
}
