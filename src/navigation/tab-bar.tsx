import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayerBar } from '@/components/speech/player-bar';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { TAB_ROLE } from '@/components/ui/tab-strip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_TEXT_SCALE, FONTS, SIZES } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { t } from '@/locales';
import type { TabRoutes } from '@/types/navigation';

const ICONS = {
  Read: 'book',
  Scan: 'camera',
  Study: 'library',
  Today: 'sunny',
  Notes: 'bookmark',
} as const;

/** The tabs, with the read-aloud player above them while it is in use. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { card, line } = usePalette();
  return (
    <View>
      <PlayerBar />
      <View
        style={[
          styles.bar,
          { backgroundColor: card, borderColor: line, paddingBottom: insets.bottom },
        ]}>
        <Row role="tablist" gap={0} style={layout.column}>
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabRoutes;
            const isCurrent = index === state.index;
            const tone = isCurrent ? 'accent' : 'quiet';

            function open(): void {
              // The event lets a second tap on Study return to its first screen.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isCurrent) navigation.navigate(name);
            }

            return (
              <Touchable
                key={name}
                role={TAB_ROLE}
                label={t(`tabs.${name}`)}
                aria-selected={isCurrent}
                onPress={open}
                style={styles.tab}>
                <Icon
                  name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`}
                  size={24}
                  tone={tone}
                />
                <Text
                  variant="tag"
                  tone={tone}
                  maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                  style={isCurrent && styles.current}>
                  {t(`tabs.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, minHeight: SIZES.toolbar, alignItems: 'center', gap: 2 },
  current: { fontFamily: FONTS.controlStrong },
});
