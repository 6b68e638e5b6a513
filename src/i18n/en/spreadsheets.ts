export const spreadsheets = {
  sheetName: 'Register',
  yes: 'Yes',
  columns: {
    direction: 'Direction',
    registerNo: 'Number',
    documentDate: 'Date',
    organization: 'Organization',
    categoryName: 'Category name',
    importProblem: 'Import problem',
  },
  separators: { comma: 'Comma', semicolon: 'Semicolon', tab: 'Tab', bar: 'Vertical bar' },
  encodings: {
    'utf-8': 'Unicode (UTF-8)',
    'utf-16le': 'Unicode (UTF-16 LE)',
    'utf-16be': 'Unicode (UTF-16 BE)',
    'windows-1252': 'Western (Windows)',
    macintosh: 'Western (Mac)',
    gb18030: 'Simplified Chinese (GBK)',
    big5: 'Traditional Chinese (Big5)',
    shift_jis: 'Japanese (Shift JIS)',
    'euc-jp': 'Japanese (EUC)',
    'euc-kr': 'Korean (EUC)',
    'windows-1250': 'Central European (Windows)',
    'iso-8859-2': 'Central European (ISO)',
    'windows-1251': 'Cyrillic (Windows)',
    'koi8-r': 'Cyrillic (KOI8-R)',
    'windows-1253': 'Greek (Windows)',
    'iso-8859-7': 'Greek (ISO)',
    'windows-1254': 'Turkish (Windows)',
    'windows-1255': 'Hebrew (Windows)',
    'windows-1256': 'Arabic (Windows)',
    'windows-1257': 'Baltic (Windows)',
    'windows-1258': 'Vietnamese (Windows)',
    'windows-874': 'Thai (Windows)',
  },
  errors: {
    unreadable: 'This file is not a spreadsheet, or it is damaged. Choose an XLSX, XLS, ODS or CSV file.',
    passwordProtected: 'This file has a password. Save a copy without one, then import the copy.',
    empty: 'This file has no rows to import. Choose the file that holds your register.',
    fileTooLarge:
      'This file is larger than {{limit, number}} MB. Split it, for example by year, and import each part.',
    unpackedTooLarge:
      'This workbook unpacks to more than {{limit, number}} MB. Save the sheet as CSV and import that.',
    tooManyRows: {
      workbook: 'This workbook has more than {{limit, number}} rows. Save the sheet as CSV and import that.',
      text: 'This file has more than {{limit, number}} rows. Split it, for example by year, and import each part.',
    },
    unbalancedQuote:
      'A quotation mark in row {{rowNumber}} does not close its cell, so the rows cannot be told apart. Correct it, or save the file as XLSX.',
    tooManyRecords:
      'This format holds up to {{limit, number}} records, and {{totalCount, number}} match. Narrow the date range.',
  },
} as const;
