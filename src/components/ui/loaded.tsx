import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { usePalette } from '@/contexts/theme-context';
import { t } from '@/locales';

import { FailureNotice } from './failure-notice';

type Props<Data> = {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children: (data: Data) => ReactNode;
};

// Most reads finish within a frame or two, and a spinner shown for that long only flickers.
const AFTER_A_MOMENT = FadeIn.delay(250);

function Spinner(): ReactElement {
  return (
    <Animated.View entering={AFTER_A_MOMENT} style={styles.spinner}>
      <ActivityIndicator color={usePalette().accent} aria-label={t('common.loading')} />
    </Animated.View>
  );
}

/** Shows a query's data, or that it is loading or has failed. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.error) return <FailureNotice error={query.error} onRetry={() => query.refetch()} />;
  return query.data === undefined ? <Spinner /> : children(query.data);
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, minHeight: 120, justifyContent: 'center' },
});
