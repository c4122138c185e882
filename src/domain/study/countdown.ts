import { countDaysBetween, type LocalDate } from '../calendar';
import { formatCount } from '../format';

export function describeCountdown(
  testDate: LocalDate | null,
  today: LocalDate,
): string {
  if (testDate === null) {
    return 'Set a test date';
  }
  const dayCount = countDaysBetween(today, testDate);
  if (dayCount < 0) {
    return 'Test date passed — set a new one';
  }
  return dayCount === 0
    ? 'Test day. You’ve got this'
    : `${formatCount(dayCount, 'day')} to go`;
}
