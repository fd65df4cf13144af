import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CalendarSheet } from '@/components/today/calendar-sheet';
import { DevotionalCard } from '@/components/today/devotional-card';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { UnlockGate } from '@/components/unlock-gate';
import { devotionalDaysOn } from '@/domain/devotionals';
import { useToday } from '@/hooks/use-today';
import { t } from '@/locales';
import type { DevotionalDay } from '@/types/study';

function leadingOn(date: Date): { date: Date; day: DevotionalDay } {
  return { date, day: devotionalDaysOn(date)[0] };
}

function Days({ today }: { today: Date }): ReactElement {
  const [{ date, day }, setShown] = useState(() => leadingOn(today));
  const [showsCalendar, setShowsCalendar] = useState(false);
  const showDate = (chosen: Date): void => setShown(leadingOn(chosen));
  const choices = devotionalDaysOn(date);
  const dateText = format(date, isSameYear(date, today) ? 'EEEE d MMMM' : 'EEE d MMMM y');
  const wayBack = !isSameDay(date, today) && (
    <Chip icon="arrow-undo" label={t('today.backToToday')} onPress={() => showDate(today)} />
  );

  return (
    <Screen title={t('tabs.Today')} actions={wayBack}>
      <UnlockGate isInset>
        <Row gap={0} spreads style={styles.dates}>
          <IconButton
            icon="chevron-back"
            tone="accent"
            label={t('today.previousDay')}
            repeats
            onPress={() => showDate(addDays(date, -1))}
          />
          <Chip
            icon="calendar-outline"
            text={dateText}
            label={t('today.openCalendar', { date: dateText })}
            onPress={() => setShowsCalendar(true)}
            style={layout.shrink}
          />
          <IconButton
            icon="chevron-forward"
            tone="accent"
            label={t('today.nextDay')}
            repeats
            onPress={() => showDate(addDays(date, 1))}
          />
        </Row>
        {choices.length > 1 && (
          <Row role="radiogroup" wraps style={styles.choices}>
            {choices.map((choice) => (
              <Chip
                key={choice}
                label={t(
                  typeof choice === 'number' ? 'today.dailyReading' : `today.holyDays.${choice}`,
                )}
                isChosen={choice === day}
                onPress={() => setShown({ date, day: choice })}
              />
            ))}
          </Row>
        )}
        <DevotionalCard day={day} />
      </UnlockGate>
      {showsCalendar && (
        <CalendarSheet date={date} onChoose={showDate} onClose={() => setShowsCalendar(false)} />
      )}
    </Screen>
  );
}

export function TodayScreen(): ReactElement {
  const today = useToday();
  // A new day starts afresh, wherever the reader had browsed to.
  return <Days key={today.toDateString()} today={today} />;
}

const styles = StyleSheet.create({
  dates: { paddingHorizontal: 4 },
  choices: { justifyContent: 'center' },
});
