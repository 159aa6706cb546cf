import {createContext, use, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';

import {type DateRange, formatLocalDate} from '../../utils/formatDate';
import {createThemedStyles, RADIUS, SIZES, SPACING} from '../../utils/theme';
import {Card, IconButton, Text} from '../ui';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CALENDAR_THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

interface RangeCalendarProps {
  range: DateRange | null;
  /** The last date that can be selected. */
  today: string;
  onChange: (range: DateRange) => void;
}

const RangeContext = createContext<DateRange | null>(null);

/** The first tap selects one day, and the second extends it to a range. */
export function RangeCalendar({range, today, onChange}: RangeCalendarProps) {
  const styles = useStyles();
  const [anchorDate, setAnchorDate] = useState<string | null>(null);

  function selectDay({dateString}: DateData) {
    const otherDate = anchorDate ?? dateString;
    onChange(
      otherDate < dateString
        ? {from: otherDate, to: dateString}
        : {from: dateString, to: otherDate},
    );
    setAnchorDate(anchorDate ? null : dateString);
  }

  return (
    <Card style={styles.card}>
      <RangeContext value={range}>
        <Calendar
          current={range?.to ?? today}
          maxDate={today}
          firstDay={1}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={MonthHeader}
          dayComponent={DayCell}
          onDayPress={selectDay}
        />
      </RangeContext>
    </Card>
  );
}

interface MonthHeaderProps {
  month: {toString: (pattern: string) => string};
  addMonth: (monthCount: number) => void;
}

function MonthHeader({month, addMonth}: MonthHeaderProps) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => addMonth(-1)} />
        <Text variant="strong" align="center" style={styles.fill}>
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton icon="chevron-right" label="Next month" onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.fill}>
            {weekday}
          </Text>
        ))}
      </View>
    </>
  );
}

interface DayCellProps {
  date?: DateData;
  state?: string;
  onPress?: (date?: DateData) => void;
}

function DayCell({date, state, onPress}: DayCellProps) {
  const styles = useStyles();
  const range = use(RangeContext);
  if (!date) {
    return null;
  }
  const {dateString, day} = date;
  const isBound = dateString === range?.from || dateString === range?.to;
  const isInRange = range !== null && dateString >= range.from && dateString <= range.to;
  const isDisabled = state === 'disabled';
  return (
    <Pressable
      role="button"
      aria-label={formatLocalDate(dateString, 'd MMMM yyyy')}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        isInRange && styles.dayInRange,
        isBound && styles.boundDay,
        isDisabled && styles.disabledDay,
      ]}>
      <Text variant={isInRange ? 'strong' : 'body'} color={isBound ? 'onPrimary' : 'text'}>
        {day}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    // Tall enough for six weeks, so the arrows stay in position from month to month.
    card: {minHeight: 344, padding: SPACING.xs},
    row: {flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.xs},
    fill: {flex: 1},
    day: {
      height: SIZES.touchTarget,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
    },
    dayInRange: {backgroundColor: colors.tint},
    boundDay: {borderRadius: RADIUS.control, backgroundColor: colors.primary},
    disabledDay: {opacity: 0.35},
  }),
);
