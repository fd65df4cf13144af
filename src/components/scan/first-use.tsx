import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SIZES } from '@/constants/theme';
import { t } from '@/locales';

import { ScanPicture } from './scan-picture';

/** Explains Scan before the phone asks for the camera. */
export function FirstUse({ onContinue }: { onContinue: () => void }): ReactElement {
  return (
    <Screen title={t('tabs.Scan')}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <ScanPicture />
        <Text role="heading" variant="bookTitle" style={styles.text}>
          {t('scan.firstUse.title')}
        </Text>
        <Text tone="quiet" style={styles.text}>
          {t('scan.firstUse.message')}
        </Text>
        <Button label={t('scan.firstUse.action')} style={styles.button} onPress={onContinue} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: SIZES.padding,
    paddingBottom: SIZES.toolbar,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  button: { width: '100%', maxWidth: 360, marginTop: 10 },
});
