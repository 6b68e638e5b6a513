const BYTE_UNITS = ['KB', 'MB', 'GB'] as const;

/** Dates are `YYYY-MM-DD` and instants are ISO 8601. */
export interface Formatters {
  /** 18 Mar 2026 */
  formatDate: (date: string) => string;
  /** 18 Mar */
  formatDayAndMonth: (date: string) => string;
  /** March 2026 */
  formatMonthAndYear: (date: string) => string;
  /** As `formatMonthAndYear`, with a capital letter where month names have none: Marzo de 2026 */
  formatMonthHeading: (date: string) => string;
  /** Mar */
  formatShortMonth: (date: string) => string;
  /** 18 Mar 2026, 09:41, in the device's time zone. */
  formatInstant: (instant: string) => string;
  formatNumber: (value: number) => string;
  /** 1.2 MB, with a no-break space. */
  formatByteCount: (byteCount: number) => string;
}

/** Each `Intl` call crosses into native code on Hermes, and lists repeat few dates, so results are cached. */
function createDateFormatter(localeTag: string, options: Intl.DateTimeFormatOptions) {
  const textByDate = new Map<string, string>();
  let format: Intl.DateTimeFormat | undefined;
  return (date: string) => {
    // The date is built and read in one fixed zone, so the device's zone cannot move it.
    format ??= new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
    const text = textByDate.get(date) ?? format.format(new Date(`${date}T12:00:00Z`));
    textByDate.set(date, text);
    return text;
  };
}

export function createFormatters(localeTag: string): Formatters {
  const dateOptions = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const instantFormat = new Intl.DateTimeFormat(localeTag, {
    ...dateOptions,
    hour: 'numeric',
    minute: '2-digit',
  });
  const formatMonthAndYear = createDateFormatter(localeTag, { month: 'long', year: 'numeric' });
  const numberFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 1 });

  function formatByteCount(byteCount: number) {
    let amount = Math.ceil(byteCount / 1000);
    let unitIndex = 0;
    while (amount >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
      amount /= 1000;
      unitIndex += 1;
    }
    return `${numberFormat.format(amount)}\u00a0${BYTE_UNITS[unitIndex]}`;
  }

  return {
    formatDate: createDateFormatter(localeTag, dateOptions),
    formatDayAndMonth: createDateFormatter(localeTag, { day: 'numeric', month: 'short' }),
    formatMonthAndYear,
    formatMonthHeading: (date) => formatMonthAndYear(date).replace(/^./, (letter) => letter.toUpperCase()),
    formatShortMonth: createDateFormatter(localeTag, { month: 'short' }),
    formatInstant: (instant) => instantFormat.format(new Date(instant)),
    formatNumber: (value) => numberFormat.format(value),
    formatByteCount,
  };
}
