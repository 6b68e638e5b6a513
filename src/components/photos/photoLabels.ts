import type { Attachment } from '../../domain/attachments/attachment';
import type { Translate } from '../../i18n/localization';

/** What a screen reader says for the photo at `index` of `total`. */
export function getPhotoLabel(
  t: Translate,
  { kind, caption }: Attachment,
  { index, total }: { index: number; total: number },
): string {
  const values = { position: index + 1, total, kind: t(`photos.kinds.${kind}`), caption };
  return t(caption ? 'photos.labelWithCaption' : 'photos.label', values);
}
