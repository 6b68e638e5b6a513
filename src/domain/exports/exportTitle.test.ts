import { createLocalization } from '../../i18n/localization';
import { getExportTitle } from './exportTitle';

const localization = createLocalization({ languageTags: ['en-GB'], regionCode: 'GB' });

test.each([
  ['2026-02-01', '2026-02-28', 'Incoming, February 2026'],
  ['2025-01-01', '2025-12-31', 'Incoming, 2025'],
  ['2026-02-01', '2026-02-27', 'Incoming, 1 Feb 2026 – 27 Feb 2026'],
  ['2026-02-01', '2026-02-01', 'Incoming, 1 Feb 2026'],
])('names the period from %s to %s', (from, to, title) => {
  expect(getExportTitle(localization, { direction: 'in', dateRange: { from, to } })).toBe(title);
});
