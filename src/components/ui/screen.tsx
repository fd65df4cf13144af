import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_TEXT_SCALE, SIZES } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { t } from '@/locales';

import { IconButton } from './icon-button';
import { layout } from './layout';
import { Row } from './row';
import { Text } from './text';

type Props = {
  title: string;
  /** A tab's first screen has a large title. The others go back, and one over the tabs also clears the home bar. */
  level?: 'tab' | 'withinTab' | 'overTabs';
  surface?: 'ground' | 'card';
  /** Uses the whole width of a tablet. */
  isWide?: boolean;
  actions?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
};

/** A screen's ground, safe areas and title bar. Its content stays clear of the keyboard. */
export function Screen({
  title,
  level = 'tab',
  surface = 'ground',
  isWide,
  actions,
  onBack,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backgroundColor = usePalette()[surface];
  const paddingBottom = level === 'overTabs' ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor }]}>
      <View
        style={[layout.fill, !isWide && layout.column, { paddingTop: insets.top, paddingBottom }]}>
        <Row gap={4} style={[styles.bar, level === 'tab' && styles.tabBar]}>
          {level !== 'tab' && (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              onPress={onBack ?? (() => navigation.goBack())}
            />
          )}
          <Text
            role="heading"
            variant={level === 'tab' ? 'screenTitle' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
            style={layout.fill}>
            {title}
          </Text>
          {actions}
        </Row>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.toolbar,
    paddingVertical: 4,
    paddingLeft: 4,
    paddingRight: SIZES.padding,
  },
  tabBar: { paddingLeft: SIZES.padding, marginTop: 8 },
});
