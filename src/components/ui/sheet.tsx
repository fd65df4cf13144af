import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_TEXT_SCALE, SIZES } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { useAndroidBack } from '@/hooks/use-android-back';
import { t } from '@/locales';

import { CrashGuard } from './crash-guard';
import { IconButton } from './icon-button';
import { layout } from './layout';
import { Row } from './row';
import { useCoverApp } from './sheet-host';
import { Text } from './text';

type Props = {
  title: string;
  /** A tall sheet's content does its own scrolling. Any other is as high as its content. */
  isTall?: boolean;
  /** Steps back within the sheet. */
  onBack?: () => void;
  onClose: () => void;
  children: ReactNode;
};

const GRIP_HEIGHT = 20;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessible={false}
      accessibilityRole="none"
    />
  );
}

/** The library's own is a stop for screen readers that does nothing. */
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { backgroundColor: usePalette().card }]} />;
}

function Handle(): ReactElement {
  return (
    <View style={styles.grip}>
      <View style={[styles.handle, { backgroundColor: usePalette().line }]} />
    </View>
  );
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, isTall, onBack, onClose, children }: Props): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();

  const tallHeight = useCoverApp().height - insets.top - SIZES.toolbar;
  useAndroidBack(onBack ?? onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  const content = (
    <View
      role="dialog"
      aria-label={title}
      style={[
        layout.column,
        isTall && { height: tallHeight - GRIP_HEIGHT },
        { paddingBottom: insets.bottom },
      ]}>
      <Row gap={0} style={styles.header}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
          style={layout.fill}>
          {title}
        </Text>
        <IconButton icon="close" tone="quiet" label={t('common.close')} onPress={onClose} />
      </Row>
      <CrashGuard>{isTall ? children : <View style={styles.body}>{children}</View>}</CrashGuard>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modal}
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      accessibilityRole="none"
      stackBehavior="push"
      snapPoints={isTall ? [tallHeight] : undefined}
      enableDynamicSizing={!isTall}
      // Dragging by the content holds it at its top while the sheet opens.
      enableContentPanningGesture={!isTall}
      topInset={insets.top}
      backdropComponent={Backdrop}
      handleComponent={Handle}
      backgroundComponent={Background}
      // An unmounted sheet also reports its dismissal, by which time another may be open.
      onDismiss={() => modal.current && onClose()}>
      {isTall ? content : <BottomSheetScrollView>{content}</BottomSheetScrollView>}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: SIZES.sheetRadius, pointerEvents: 'none' },
  grip: { height: GRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 4, borderRadius: 2 },
  header: { paddingLeft: SIZES.padding, paddingRight: 4, paddingBottom: 2 },
  back: { marginLeft: -12 },
  body: { paddingHorizontal: SIZES.padding, paddingBottom: 12 },
});
