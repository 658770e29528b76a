/** A browser tells only its locale. Firefox does not know a locale's week, and gets Monday. */
export function readClockSettings() {
  const { hour12, locale } = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();
  return { uses12Hours: hour12, firstWeekday: (new Intl.Locale(locale).getWeekInfo?.().firstDay ?? 1) % 7 };
}
