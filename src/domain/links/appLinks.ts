/** A link only ever opens a screen. It carries no action and none of a record's content. */
export type AppLink = { screen: 'record'; recordId: string } | { screen: 'due' };

/** Printed labels hold this scheme, so it can never change. */
const LINK_PREFIX = 'docregister://';

const RECORD_PATH = /^record\/([a-z0-9-]{1,64})\/?$/;
const DUE_PATH = /^due\/?$/;

export function buildAppLink(link: AppLink): string {
  return link.screen === 'record' ? `${LINK_PREFIX}record/${link.recordId}` : `${LINK_PREFIX}due`;
}

/** Null for any other text. Ignores case and surrounding whitespace, which scanners and keyboards alter. */
export function parseAppLink(text: string): AppLink | null {
  const url = text.trim().toLowerCase();
  if (!url.startsWith(LINK_PREFIX)) return null;
  const path = url.slice(LINK_PREFIX.length);
  const recordId = RECORD_PATH.exec(path)?.[1];
  if (recordId) return { screen: 'record', recordId };
  return DUE_PATH.test(path) ? { screen: 'due' } : null;
}
