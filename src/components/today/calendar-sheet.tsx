import { formatISO } from 'date-fns/formatISO';
import type { ReactElement } from 'react';
import { Calendar } from 'react-native-calendars';

import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { t } from '@/locales';

type Props = { date: Date; onChoose: (date: Date) => void; onClose: () => void };

export function CalendarSheet({ date, onChoose, onClose }: Props): ReactElement {
  const palette = usePalette();
  const chosen = formatISO(date, { representation: 'date' });
  return (
    <Sheet title={t('today.chooseDay')} onClose={onClose}>
      <Calendar
        current={chosen}
        markedDates={{ [chosen]: { selected: true } }}
        showSixWeeks
        renderArrow={(side) => (
          <Icon name={side === 'left' ? 'chevron-back' : 'chevron-forward'} tone="accent" />
        )}
        onDayPress={({ year, month, day }) => {
          onChoose(new Date(year, month - 1, day));
          onClose();
        }}
        theme={{
          calendarBackground: palette.card,
          monthTextColor: palette.text,
          dayTextColor: palette.text,
          textSectionTitleColor: palette.quiet,
          textDisabledColor: palette.quiet,
          todayTextColor: palette.accent,
          todayBackgroundColor: palette.accentTint,
          selectedDayBackgroundColor: palette.accent,
          selectedDayTextColor: palette.onAccent,
          textMonthFontFamily: FONTS.controlStrong,
          textMonthFontWeight: 'normal',
          textDayFontFamily: FONTS.control,
          textDayFontWeight: 'normal',
          textDayHeaderFontFamily: FONTS.control,
        }}
      />
    </Sheet>
  );
}
