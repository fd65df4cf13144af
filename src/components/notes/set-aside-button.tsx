import { type ReactElement, useState } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useFeatures } from '@/contexts/features-context';
import { t } from '@/locales';

import { importReport } from './import-report';
import { reportUnsavedChange } from './notes-failure';

type Props = Pick<ViewProps, 'style'> & { onDone?: () => void };

/** The way out of a damaged notes file. It shows only while the file is known to be damaged. */
export function SetAsideButton({ style, onDone }: Props): ReactElement | null {
  const { notes } = useFeatures();
  const isDamaged = useStore(notes.store, (state) => state.isDamaged);
  const [asks, setAsks] = useState(false);
  if (!isDamaged) return null;

  async function restore(): Promise<void> {
    setAsks(false);
    const report = await importReport(notes.restoreMarks());
    if (!report) return;
    showToast(report.message);
    if (!report.isFailure) onDone?.();
  }

  function startAfresh(): void {
    setAsks(false);
    notes.startAfresh().then(() => {
      showToast(t('notes.setAside.done'));
      onDone?.();
    }, reportUnsavedChange);
  }

  return (
    <>
      <Button label={t('notes.setAside.action')} style={style} onPress={() => setAsks(true)} />
      {asks && (
        <Sheet title={t('notes.setAside.action')} onClose={() => setAsks(false)}>
          <Text tone="quiet" style={styles.message}>
            {t('notes.setAside.message')}
          </Text>
          <ListRow
            icon="download-outline"
            label={t('notes.setAside.restore')}
            detail={t('notes.setAside.restoreDetail')}
            onPress={restore}
          />
          <ListRow
            icon="document-outline"
            label={t('notes.setAside.afresh')}
            detail={t('notes.setAside.afreshDetail')}
            onPress={startAfresh}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingBottom: 14 },
});
