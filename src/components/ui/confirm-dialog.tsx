import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { OVERLAY } from '@/constants/theme';
import { t } from '@/locales';

import { Button } from './button';
import { ButtonRow } from './button-row';
import { Card } from './card';
import { Icon } from './icon';
import { TapShield } from './tap-shield';
import { Text } from './text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before something is destroyed. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.shade}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <Icon name="trash-outline" size={32} tone="danger" />
          <Text role="heading" variant="heading" style={styles.text}>
            {title}
          </Text>
          <Text tone="quiet" style={[styles.text, styles.message]}>
            {message}
          </Text>
          <ButtonRow>
            <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />
            <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
          </ButtonRow>
        </Card>
      </ScrollView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  shade: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    backgroundColor: OVERLAY.shade,
  },
  dialog: { width: '100%', maxWidth: 320, alignItems: 'center', padding: 20 },
  text: { textAlign: 'center' },
  message: { marginBottom: 10 },
});
