import { joinPath } from '../../services/files';
import type { FilteredPhoto } from '../exports/filteredPhotos';
import { reportProgress, type JobControl } from '../jobs/jobControl';
import type { RegisterServices } from '../register/registerServices';
import { createSectionHeading } from './appendTable';
import { arrangeInRows, createGrid, createSpacer, createTextBlock, stackBlocks, type Block } from './blocks';
import { FONTS } from './fonts';
import type { PageFlow } from './pageFlow';
import { createPhotoBlock, hasContent } from './photoBlock';

const COLUMN_COUNT = 6;
const GAP = 12;
const FRAME_HEIGHT = 111;
const PHOTOS_PER_BATCH = 25;

async function createThumbnailCell(services: RegisterServices, photo: FilteredPhoto, width: number) {
  const { files, localization, registerDirectory } = services;
  const { t } = localization;
  const path = joinPath(registerDirectory, photo.thumbnailPath);
  const base64 = (await hasContent(files, path)) ? await files.readBase64(path) : null;
  return stackBlocks([
    createPhotoBlock(t, { ...photo, base64 }, { width, height: FRAME_HEIGHT }),
    createSpacer(3),
    createTextBlock(photo.registerNo, {
      font: FONTS.smallBold,
      width,
      modifiers: photo.voidReason === null ? [] : ['struck'],
    }),
    createTextBlock(t(`photos.kinds.${photo.kind}`), { font: FONTS.small, width, modifiers: ['muted'] }),
    createTextBlock(photo.caption, { font: FONTS.small, width }),
  ]);
}

/** Starts on a new page, and repeats its heading on each. */
export async function appendPhotoAppendix(
  services: RegisterServices,
  { flow, photos }: { flow: PageFlow; photos: FilteredPhoto[] },
  control: JobControl,
) {
  const grid = createGrid({ width: flow.size.width, columnCount: COLUMN_COUNT, gap: GAP });
  const cells: Block[] = [];
  for (const photo of photos) {
    cells.push(await createThumbnailCell(services, photo, grid.columnWidth));
    if (cells.length % PHOTOS_PER_BATCH === 0) {
      await reportProgress(control, { completedCount: cells.length, totalCount: photos.length });
    }
  }

  const heading = createSectionHeading(services.localization.t('exporting.photoAppendix'), flow.size.width);
  for (const [index, row] of arrangeInRows(cells, grid).entries()) {
    if (index === 0 || row.height > flow.remainingHeight) {
      flow.startPage();
      flow.appendBlock(heading);
    }
    flow.appendBlock(row);
    flow.appendGap(GAP);
  }
}
