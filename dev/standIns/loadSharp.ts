import { createRequire } from 'node:module';

import type sharp from 'sharp';

/** Loads sharp on first use. Most tests and benchmarks never need it, and Jest has no dynamic import. */
export function loadSharp(): typeof sharp {
  return createRequire(__filename)('sharp') as typeof sharp;
}
