const MS_PER_DAY = 86400000;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);

const getLocalDayNumber = date =>
  Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;

/** Formats `isoDate` as "Today", "Yesterday", "Jan 6" or "Jan 6, 2025" in local time. */
export function formatRecentDate(isoDate, now = new Date()) {
  const date = new Date(isoDate);
  const elapsedDayCount = getLocalDayNumber(now) - getLocalDayNumber(date);
  if (elapsedDayCount === 0) {
    return 'Today';
  }
  if (elapsedDayCount === 1) {
    return 'Yesterday';
  }
  const monthAndDay = `${MONTH_NAMES[date.getMonth()]} ${date.getDate()}`;
  return date.getFullYear() === now.getFullYear()
    ? monthAndDay
    : `${monthAndDay}, ${date.getFullYear()}`;
}
