// A spreadsheet program evaluates a CSV value that starts with = + - or @. A value that already has
// apostrophes before one of them gets another, so that removing one always restores the original.

export function addFormulaGuard(value: string): string {
  return /^'*[=+\-@]/.test(value) ? `'${value}` : value;
}

/** Also unwraps `="00417"`, with which other systems keep a spreadsheet program from dropping zeros. */
export function removeFormulaGuard(value: string): string {
  if (value[0] === '=') return value.replace(/^="([^"]*)"$/, '$1');
  return value[0] === "'" && /^'+[=+\-@]/.test(value) ? value.slice(1) : value;
}
