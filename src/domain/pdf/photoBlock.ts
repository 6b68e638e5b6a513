import type { Translate } from '../../i18n/localization';
import type { FileStore, StoragePath } from '../../services/files';
import { createTextBlock, RULE_WIDTH, toPoints, type Block } from './blocks';
import { FONTS } from './fonts';
import type { Size } from './paper';

/** Neither phone loads a `file://` image while printing, so a photo is embedded as base64. */
interface EmbeddedPhoto extends Size {
  /** Null when the file has no content. */
  base64: string | null;
}

/** False for a missing file, and for one that a power failure left empty. */
export async function hasContent(files: FileStore, path: StoragePath): Promise<boolean> {
  return Boolean((await files.getInfo(path))?.byteCount);
}

/** The largest size with the proportions of `size` that fits in `bounds`. */
export function scaleToFit(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

function toSizeStyle({ width, height }: Size): string {
  return `width:${toPoints(width)};height:${toPoints(height)}`;
}

/** Centres the whole photo in a frame of size `frame`. */
export function createPhotoBlock(t: Translate, photo: EmbeddedPhoto, frame: Size): Block {
  const bounds = { width: frame.width - 2 * RULE_WIDTH, height: frame.height - 2 * RULE_WIDTH };
  const content =
    photo.base64 === null
      ? createTextBlock(t('pdf.photoMissing'), {
          font: FONTS.small,
          width: bounds.width,
          modifiers: ['muted'],
        }).html
      : `<img alt="" style="${toSizeStyle(scaleToFit(photo, bounds))}" src="data:image/jpeg;base64,${photo.base64}">`;
  return { html: `<div class="photo" style="${toSizeStyle(frame)}">${content}</div>`, height: frame.height };
}
