import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  type BottomSheetModalProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_TEXT_SCALE, OVERLAY, SIZES } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { useAndroidBack } from '@/hooks/use-android-back';
import { t } from '@/locales';

import { IconButton } from './icon-button';
import { layout } from './layout';
import { Row } from './row';
import { useCoverApp } from './sheet-host';
import { Text } from './text';

export type SheetProps = {
  title: string;
  /** Steps back within the sheet. */
  onBack?: () => void;
  /** A button before Close. */
  action?: ReactNode;
  /** The sheet is drawn and has begun to rise, which it does off the JavaScript thread. */
  onRise?: () => void;
  onClose: () => void;
};

type Props = SheetProps & {
  sizing: Pick<BottomSheetModalProps, 'snapPoints' | 'index' | 'maxDynamicContentSize'>;
  /** Dims the app, where a tap then closes the sheet. */
  dimsApp?: boolean;
  /** Keeps screen readers within the sheet. */
  coversApp: boolean;
  /** The sheet has come to rest at one of its heights. */
  onSnap?: (index: number) => void;
  children: (header: ReactElement) => ReactNode;
};

export const GRIP_HEIGHT = 16;
/** The library's index for a sheet that has slid out of sight. */
const CLOSED = -1;
/** On iOS the library's spring looks still long before it reports its end, and a tap then is lost. */
const SLIDE = { duration: 300, easing: Easing.out(Easing.exp) };

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={CLOSED}
      opacity={0.4}
      accessible={false}
      accessibilityRole="none"
    />
  );
}

/**
 * The library's own is a stop for screen readers that does nothing. It also takes no touches, so on
 * Android a swipe would pass through the sheet and turn the page beneath.
 */
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const { card, line } = usePalette();
  const boxShadow = `0 0 0 1px ${line}, 0 -4px 16px ${OVERLAY.shadow}`;
  return <View style={[style, styles.background, { backgroundColor: card, boxShadow }]} />;
}

function Handle(): ReactElement {
  return (
    <View style={styles.grip}>
      <View style={[styles.handle, { backgroundColor: usePalette().line }]} />
    </View>
  );
}

function PresentedFrame(props: Props): ReactElement {
  const { title, sizing, dimsApp, coversApp, action, children } = props;
  const { onRise, onSnap, onBack, onClose } = props;
  const { screenReader } = useFeatures();
  const modal = useRef<BottomSheetModal>(null);
  const heading = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const fitsContent = sizing.snapPoints === undefined;

  useCoverApp(coversApp);
  useAndroidBack(onBack ?? onClose);
  useEffect(() => {
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    // Unless it is dismissed, the library leaves behind a sheet whose animation has not begun.
    return () => sheet?.dismiss();
  }, []);

  // The library calls the handlers that it had when a movement began, and the props may have changed
  // since. So they only set this state, and the props of the moment answer it.
  const [restsAt, setRestsAt] = useState<number>();
  const settle = useEffectEvent((index: number) => {
    if (index === CLOSED) return onClose();
    if (heading.current) screenReader.focus(heading.current);
    onSnap?.(index);
  });
  useEffect(() => {
    if (restsAt !== undefined) settle(restsAt);
  }, [restsAt]);

  const header = (
    <Row gap={0} style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View ref={heading} accessible role="heading" style={layout.fill}>
        <Text variant="heading" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
          {title}
        </Text>
      </View>
      {action}
      <IconButton icon="close" tone="quiet" label={t('common.close')} onPress={onClose} />
    </Row>
  );

  return (
    <BottomSheetModal
      ref={modal}
      {...sizing}
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      accessibilityRole="none"
      stackBehavior="push"
      enableDynamicSizing={fitsContent}
      // Dragging by the content holds it at its top, unless the sheet is at its highest.
      enableContentPanningGesture={fitsContent}
      animationConfigs={SLIDE}
      topInset={insets.top}
      backdropComponent={dimsApp ? Backdrop : undefined}
      handleComponent={Handle}
      backgroundComponent={Background}
      onAnimate={(from) => from === CLOSED && onRise?.()}
      onChange={(index) => setRestsAt(index)}
      onDismiss={() => setRestsAt(CLOSED)}>
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onBack ?? onClose}
        style={[layout.column, layout.fill]}>
        {children(header)}
      </View>
    </BottomSheetModal>
  );
}

/** What every kind of sheet shares. It is open while it is mounted and its screen is in front. */
export function SheetFrame(props: Props): ReactElement | null {
  return useIsFocused() ? <PresentedFrame {...props} /> : null;
}

const styles = StyleSheet.create({
  background: { borderRadius: SIZES.sheetRadius },
  grip: { height: GRIP_HEIGHT, alignItems: 'center', paddingTop: 8 },
  handle: { width: 40, height: 4, borderRadius: 2 },
  header: { paddingLeft: SIZES.padding, paddingRight: 4, paddingBottom: 2 },
  back: { marginLeft: -12 },
});
