/** In points, like every length in this directory. */
export interface Size {
  width: number;
  height: number;
}

export type Paper = 'a4' | 'letter';

export type Orientation = 'portrait' | 'landscape';

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Whole points, because expo-print takes integers on Android. */
const PORTRAIT_SIZES: Record<Paper, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export function getRegionPaper(regionCode: string | null): Paper {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? 'letter' : 'a4';
}

export function getPageSize(paper: Paper, orientation: Orientation): Size {
  const { width, height } = PORTRAIT_SIZES[paper];
  return orientation === 'portrait' ? { width, height } : { width: height, height: width };
}
