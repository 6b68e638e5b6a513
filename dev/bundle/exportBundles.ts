import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../expoCli';

const OUTPUT_DIRECTORY = 'dist';
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const TOOLING_PATH = /^\/?(dev|tests|bench)\//;

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string }>;
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

/** Throws unless the bundle is Hermes bytecode of the app alone. Returns a summary. */
function inspectBundle(bundlePath: string): string {
  const bytecode = readFileSync(join(OUTPUT_DIRECTORY, bundlePath));
  if (bytecode.toString('hex', 0, 8) !== HERMES_MAGIC_NUMBER) {
    throw new Error(`${bundlePath} is not Hermes bytecode`);
  }
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // Guards the next check against a change in the form of the paths.
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The source map of ${bundlePath} lacks /src/App.tsx`);
  const toolingSources = sources.filter((source) => TOOLING_PATH.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${toolingSources.join(', ')}`);
  }
  return `${(bytecode.length / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`;
}

execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: 'inherit',
  env: EXPO_ENVIRONMENT,
});

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const platform of ['android', 'ios'] as const) {
  console.log(`${platform}: ${inspectBundle(fileMetadata[platform].bundle)}`);
}
