import { joinPath } from '../../services/files';
import type { JpegOptions } from '../../services/photos';
import type { Attachment } from '../attachments/attachment';
import { discardFiles } from '../cleanup/discardFiles';
import { reportProgress, type JobControl } from '../jobs/jobControl';
import type { RegisterServices } from '../register/registerServices';
import { SECTION_GAP } from './appendTable';
import { createSpacer, createTextBlock, stackBlocks } from './blocks';
import { FONTS } from './fonts';
import type { PageFlow } from './pageFlow';
import { createPhotoBlock, hasContent, scaleToFit } from './photoBlock';

/** A missing photo, and a very flat one, still get a frame of this height. */
const MIN_FRAME_HEIGHT = 90;

/** Twenty stored photos can exceed `HTML_BYTE_LIMIT`, so copies are embedded, smaller when there are many. */
function getCopyOptions(photoCount: number): JpegOptions {
  return { maxEdgeLength: photoCount <= 8 ? 1600 : 1200, quality: 0.6 };
}

async function readPhotoCopy(services: RegisterServices, photo: Attachment, options: JpegOptions) {
  const { files, imageConverter, registerDirectory } = services;
  const path = joinPath(registerDirectory, photo.filePath);
  if (!(await hasContent(files, path))) return null;
  const copy = await imageConverter.convertToJpeg(path, options);
  try {
    return await files.readBase64(copy.path);
  } finally {
    await discardFiles(files, [copy.path]);
  }
}

/** Each photo is as large as a page allows, under its kind and caption. */
export async function appendRecordPhotos(
  services: RegisterServices,
  { flow, photos }: { flow: PageFlow; photos: Attachment[] },
  control: JobControl,
) {
  const { t } = services.localization;
  const { width, height } = flow.size;
  const photoCount = photos.length;
  for (const [index, photo] of photos.entries()) {
    await reportProgress(control, { completedCount: index, totalCount: photoCount });
    const kind = t(`photos.kinds.${photo.kind}`);
    const headingText = t('pdf.record.photoHeading', { photoNumber: index + 1, photoCount, kind });
    const heading = stackBlocks([
      createTextBlock(headingText, { font: FONTS.heading, width }),
      createTextBlock(photo.caption, { font: FONTS.body, width, modifiers: ['muted'] }),
      createSpacer(6),
    ]);
    const base64 = await readPhotoCopy(services, photo, getCopyOptions(photoCount));
    const photoHeight =
      base64 === null ? 0 : scaleToFit(photo, { width, height: height - heading.height }).height;
    const frame = { width, height: Math.max(MIN_FRAME_HEIGHT, Math.floor(photoHeight)) };
    flow.appendGap(SECTION_GAP);
    flow.appendBlock(stackBlocks([heading, createPhotoBlock(t, { ...photo, base64 }, frame)]));
  }
}
