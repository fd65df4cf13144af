import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_TEXT_SCALE, type Tone } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { holyDayOn } from '@/domain/devotionals';
import { t } from '@/locales';

type Props = { date: Date; onChoose: (date: Date) => void; onClose: () => void };

type HeaderProps = {
  month: { toString(pattern: string): string };
  addMonth: (count: number) => void;
};

type DayProps = {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
};

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6].map((weekday) =>
  format(setDay(new Date(), weekday), 'EEEEEE'),
);

// The library reads its theme only once and never scales its text, so it is given only the grid.
const GRID = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function MonthHeader({ month, addMonth }: HeaderProps): ReactElement {
  return (
    <>
      <Row gap={0} spreads>
        <IconButton
          icon="chevron-back"
          tone="accent"
          label={t('today.previousMonth')}
          repeats
          onPress={() => addMonth(-1)}
        />
        <Text role="heading" variant="strong" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          tone="accent"
          label={t('today.nextMonth')}
          repeats
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="detail"
            tone="quiet"
            maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
            style={styles.weekday}>
            {weekday}
          </Text>
        ))}
      </Row>
    </>
  );
}

function tonesOf({ state, marking }: DayProps): { fill: Tone; ink: Tone } {
  if (marking?.selected) return { fill: 'accent', ink: 'onAccent' };
  if (state === 'today') return { fill: 'accentTint', ink: 'accent' };
  return { fill: 'card', ink: state === 'disabled' ? 'quiet' : 'text' };
}

function Day({ date, state, marking, onPress }: DayProps): ReactElement {
  const palette = usePalette();
  const { fill, ink } = tonesOf({ state, marking });
  const localDate = parseISO(date!.dateString);
  const holyDay = holyDayOn(localDate);
  const names = [
    state === 'today' && t('tabs.Today'),
    format(localDate, 'EEEE d MMMM y'),
    holyDay && t(`today.holyDays.${holyDay}`),
  ];
  return (
    <Touchable
      label={names.filter(Boolean).join(', ')}
      aria-selected={marking?.selected}
      onPress={() => onPress?.(date)}>
      <View style={[styles.day, { backgroundColor: palette[fill] }]}>
        <Text tone={ink} maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
          {localDate.getDate()}
        </Text>
        {holyDay && <View style={[styles.dot, { backgroundColor: palette[ink] }]} />}
      </View>
    </Touchable>
  );
}

export function CalendarSheet({ date, onChoose, onClose }: Props): ReactElement {
  const chosen = formatISO(date, { representation: 'date' });
  return (
    <Sheet title={t('today.chooseDay')} onClose={onClose}>
      <Calendar
        current={chosen}
        markedDates={{ [chosen]: { selected: true } }}
        showSixWeeks
        disableMonthChange
        customHeader={MonthHeader}
        dayComponent={Day}
        theme={GRID}
        style={styles.calendar}
        onDayPress={({ dateString }) => {
          onChoose(parseISO(dateString));
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets fit a phone 320 wide only by reaching into the sheet's padding.
  calendar: { marginHorizontal: -10, paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1, paddingVertical: 6, textAlign: 'center' },
  day: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: 2 },
});
