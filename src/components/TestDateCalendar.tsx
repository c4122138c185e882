import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { addDays, type LocalDate } from '../domain/calendar';
import { formatLocalDate } from '../domain/format';
import { useChangeAnnouncement } from '../hooks/useChangeAnnouncement';
import { useStudyState } from '../hooks/useStudyStore';
import { createThemedStyles, useAppearance } from '../theme/appearance';
import {
  DISABLED_OPACITY,
  FONTS,
  MIN_TOUCH_SIZE,
  RADIUS,
} from '../theme/tokens';
import { Icon } from './Icon';

const CALENDAR_ARROWS = {
  IconPrev: <Icon icon={ChevronLeft} />,
  IconNext: <Icon icon={ChevronRight} />,
};

/** The picker reports local midnight of the tapped day. */
function convertToLocalDate(date: NonNullable<DateType>): LocalDate {
  return format(new Date(date.valueOf()), 'yyyy-MM-dd');
}

/** A calendar on which only future dates can be chosen. */
export function TestDateCalendar({
  testDate,
  onChange,
}: {
  testDate: LocalDate | null;
  onChange: (testDate: LocalDate) => void;
}) {
  const styles = useStyles();
  const { colorScheme } = useAppearance();
  const today = useStudyState(state => state.today);
  useChangeAnnouncement(
    testDate && `${formatLocalDate(testDate, 'long')} selected`,
  );
  const tomorrow = addDays(today, 1);
  const futureDate =
    testDate !== null && testDate > today ? testDate : undefined;
  const [year = 0, month = 1] = (futureDate ?? tomorrow).split('-').map(Number);
  return (
    <DateTimePicker
      // The picker memoizes its cells without regard to `styles`.
      key={colorScheme}
      mode="single"
      date={futureDate}
      minDate={tomorrow}
      year={year}
      month={month - 1}
      weekdaysFormat="min"
      containerHeight={6 * MIN_TOUCH_SIZE + 26}
      disableMonthPicker
      disableYearPicker
      components={CALENDAR_ARROWS}
      styles={styles}
      onChange={({ date }) => date && onChange(convertToLocalDate(date))}
    />
  );
}

const useStyles = createThemedStyles(colors => {
  const label = {
    fontFamily: FONTS.semiBold,
    fontSize: 15,
    color: colors.text,
  };
  const arrow = {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    day: { borderRadius: RADIUS.control },
    day_label: label,
    month_selector_label: { ...label, fontFamily: FONTS.bold, fontSize: 17 },
    year_selector_label: { ...label, fontFamily: FONTS.bold, fontSize: 17 },
    weekday_label: { ...label, fontSize: 12, color: colors.textMuted },
    button_prev: arrow,
    button_next: arrow,
    selected: { backgroundColor: colors.primary },
    selected_label: { color: colors.onPrimary },
    disabled_label: { opacity: DISABLED_OPACITY },
  };
});
