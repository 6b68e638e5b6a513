import type { common } from '../../i18n/en/common';
import type { Translate } from '../../i18n/localization';
import type { Direction } from './record';

type LabelledField = keyof typeof common.fields;

/** The number, the date and the organization have a label for each direction. */
export function getFieldLabel(t: Translate, field: LabelledField, direction: Direction): string {
  if (field === 'registerNo' || field === 'documentDate' || field === 'organization') {
    return t(`common.fields.${field}.${direction}`);
  }
  return t(`common.fields.${field}`);
}
