import type { CatalogWithoutSingular } from '../catalog';
import { archive } from './archive';
import { backup } from './backup';
import { categories } from './categories';
import { common } from './common';
import { detail } from './detail';
import { exporting } from './exporting';
import { form } from './form';
import { history } from './history';
import { importing } from './importing';
import { integrity } from './integrity';
import { ledger } from './ledger';
import { numbering } from './numbering';
import { overview } from './overview';
import { pdf } from './pdf';
import { photos } from './photos';
import { records } from './records';
import { reminders } from './reminders';
import { search } from './search';
import { settings } from './settings';
import { spreadsheets } from './spreadsheets';
import { startup } from './startup';

/** Machine-translated, with the glossary in docs/languages.md. */
export const chineseCatalog: CatalogWithoutSingular = {
  archive,
  backup,
  categories,
  common,
  detail,
  exporting,
  form,
  history,
  importing,
  integrity,
  ledger,
  numbering,
  overview,
  pdf,
  photos,
  records,
  reminders,
  search,
  settings,
  spreadsheets,
  startup,
};
