interface DateLanguage {
  dateWord: string;
  year: RegExp;
  month: RegExp;
  day: RegExp;
  /** Returns text that `parseDateText` reads in one order only. `year` may be empty. */
  formatDate: (values: { year: string; month: string; day: string }) => string;
}

/** Adjacent columns that hold one date. */
export interface DateParts {
  yearIndex: number | undefined;
  monthIndex: number;
  dayIndex: number;
  /** The month's header, reworded for the whole date: "Month received" gives "Date received". */
  header: string;
  formatDate: DateLanguage['formatDate'];
}

function createNamedMonthFormatter(monthNames: string): DateLanguage['formatDate'] {
  const names = monthNames.split(' ');
  return ({ year, month, day }) => {
    const monthName = Number.isNaN(Number(month)) ? month : names[Number(month) - 1];
    return monthName ? `${day} ${monthName} ${year}`.trim() : [year, month, day].filter(Boolean).join('-');
  };
}

const DATE_LANGUAGES: DateLanguage[] = [
  {
    dateWord: 'Date',
    year: /\b(year|yr|yyyy|yy)\b/i,
    month: /\b(month|mm)\b/i,
    day: /\b(day|dd)\b/i,
    formatDate: createNamedMonthFormatter('Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'),
  },
  {
    dateWord: 'Fecha',
    year: /\ba[ñn]o\b/i,
    month: /\bmes\b/i,
    day: /\bd[íi]a\b/i,
    formatDate: createNamedMonthFormatter('ene feb mar abr may jun jul ago sep oct nov dic'),
  },
  {
    dateWord: '日期',
    year: /年[份度]?$/,
    month: /月份?$/,
    day: /日期?$/,
    formatDate: ({ year, month, day }) => `${year && `${year}年`}${month}月${day}日`,
  },
];

function findPartsAround(headers: string[], monthIndex: number, language: DateLanguage): DateParts | null {
  const monthHeader = headers[monthIndex] ?? '';
  if (!language.month.test(monthHeader) || /\d/.test(monthHeader)) return null;
  const header = monthHeader.replace(language.month, language.dateWord);

  function findPartIndex(pattern: RegExp, indexes: number[]) {
    return indexes.find((index) => {
      const partHeader = headers[index] ?? '';
      return pattern.test(partHeader) && partHeader.replace(pattern, language.dateWord) === header;
    });
  }

  const [before, after] = [monthIndex - 1, monthIndex + 1];
  const dayIndex = findPartIndex(language.day, [after, before]);
  if (dayIndex === undefined) return null;
  // The orders are day, month, year; year, month, day; and month, day, year.
  const yearIndex = findPartIndex(language.year, dayIndex === before ? [after] : [before, after + 1]);
  return { yearIndex, monthIndex, dayIndex, header, formatDate: language.formatDate };
}

/** Finds each month header that has a day header beside it, with or without a year header. */
export function findDateParts(headers: string[]): DateParts[] {
  return headers.flatMap((_, index) =>
    DATE_LANGUAGES.flatMap((language) => findPartsAround(headers, index, language) ?? []),
  );
}
