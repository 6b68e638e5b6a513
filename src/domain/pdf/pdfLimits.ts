export const PDF_RECORD_LIMIT = 2000;

/** Thumbnails are embedded in the HTML, and this many stay within `HTML_BYTE_LIMIT`. */
export const APPENDIX_PHOTO_LIMIT = 300;

/** Twenty sheets. */
export const LABEL_LIMIT = 280;

export const PAGE_LIMIT = 1000;

/** Android's WebView loads the HTML as a base64 data URL, and drops one that exceeds 20 MiB. */
export const HTML_BYTE_LIMIT = 15_000_000;
