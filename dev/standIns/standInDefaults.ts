/** Local time. Tests, screenshots and benchmarks start their clock here. */
export const DEFAULT_NOW = '2026-03-18T09:41:00';

export const DEFAULT_LANGUAGE_TAG = 'en-GB';
