import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_TEXT_SCALE, SIZES } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { passageOf } from '@/domain/passages';
import { verseLabel } from '@/domain/reference-labels';
import { isOmitted } from '@/domain/verse-numbering';
import type { Jump } from '@/features/reading';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';
import type { ReadingPosition } from '@/types/bible';

type StripProps = {
  icon: IconName;
  text: string;
  onPress?: () => void;
  dismissal?: { label: string; onPress: () => void };
};

function Strip({ icon, text, onPress, dismissal }: StripProps): ReactElement {
  const { ground, line } = usePalette();
  const tone = onPress ? 'accent' : 'quiet';
  const message = (
    <Row style={styles.message}>
      <Icon name={icon} size={17} tone={tone} />
      <Text
        variant="detail"
        tone={tone}
        maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
        style={layout.shrink}>
        {text}
      </Text>
    </Row>
  );
  return (
    <View style={[styles.strip, { backgroundColor: ground, borderColor: line }]}>
      <Row gap={0} style={layout.column}>
        <View style={layout.fill}>
          {onPress ? (
            <Touchable label={text} onPress={onPress}>
              {message}
            </Touchable>
          ) : (
            message
          )}
        </View>
        {dismissal && <IconButton icon="close-outline" tone="quiet" {...dismissal} />}
      </Row>
    </View>
  );
}

/** After a jump, one tap or Android's Back returns to what was being read or studied. */
function WayBack({ jump: { from, origin } }: { jump: Jump }): ReactElement {
  const { reading } = useFeatures();
  const navigation = useNavigation();
  const staysInTranslation = useTranslationId() === from.translationId;

  function goBack(): void {
    reading.goBack();
    if (origin?.route) navigation.navigate(...origin.route);
  }

  useAndroidBack(useIsFocused() ? goBack : undefined);
  return (
    <Strip
      icon="arrow-undo-outline"
      text={t(origin || staysInTranslation ? 'read.backTo' : 'read.backToOther', {
        title: origin?.label ?? verseLabel(from),
        translationId: from.translationId,
      })}
      onPress={goBack}
      dismissal={{ label: t('read.stayHere'), onPress: reading.forgetTrail }}
    />
  );
}

function OmittedVerse({ position }: { position: ReadingPosition }): ReactElement {
  const { reading } = useFeatures();
  const text = t('read.omitted', {
    verse: verseLabel(position),
    translationId: position.translationId,
  });
  useAnnouncement(text);
  return (
    <Strip
      icon="information-circle-outline"
      text={text}
      onPress={() => reading.jump(passageOf(position), { translationId: 'KJV' })}
    />
  );
}

/** Shown the first time that it is mounted, and never again. */
function TapHint(): ReactElement | null {
  const { settings } = useFeatures();
  const [isShown, setIsShown] = useState(() => !settings.getState().hasSeenTapHint);
  useEffect(() => {
    if (isShown) settings.setState({ hasSeenTapHint: true });
  }, [settings, isShown]);
  if (!isShown) return null;
  return (
    <Strip
      icon="hand-left-outline"
      text={t('read.tapHint')}
      dismissal={{ label: t('read.hideHint'), onPress: () => setIsShown(false) }}
    />
  );
}

/** What the page has to say, under it rather than over it. */
export function PageStrips(): ReactElement {
  const { reading, speech, listening } = useFeatures();
  const { position, trail, sheet, isFollowingSpeech } = useStore(reading.store);
  const hasVoice = useStore(speech.store, ({ status }) => status !== 'stopped');
  const jump = trail.at(-1);
  return (
    <>
      {isOmitted(position.translationId, position) && <OmittedVerse position={position} />}
      {jump && <WayBack jump={jump} />}
      {hasVoice && !isFollowingSpeech && (
        <Strip
          icon="volume-medium-outline"
          text={t('read.followVoice')}
          onPress={listening.rejoin}
        />
      )}
      {!jump && !hasVoice && !sheet && <TapHint />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingRight: 6, borderTopWidth: 1 },
  message: { paddingLeft: SIZES.padding, paddingRight: 6, paddingVertical: 6 },
});
