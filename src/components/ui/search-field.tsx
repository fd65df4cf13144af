import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_TEXT_SCALE, SIZES } from '@/constants/theme';
import { t } from '@/locales';

import { Card } from './card';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

type Props = TextFieldProps & { value: string; onChangeText: (text: string) => void };

/** Longer than the Bible's longest verse. */
const MOST_CHARACTERS = 600;

export function SearchField(props: Props): ReactElement {
  return (
    <Card style={styles.box}>
      <Icon name="search" size={18} tone="quiet" />
      <TextField
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
        maxLength={MOST_CHARACTERS}
        style={styles.field}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="quiet"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SIZES.padding,
    marginVertical: 4,
    padding: 0,
    paddingLeft: 14,
  },
  field: { minHeight: SIZES.touch },
});
