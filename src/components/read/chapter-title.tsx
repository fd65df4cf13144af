import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_TEXT_SCALE, TYPE } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { adjacentChapter } from '@/domain/chapters';
import { chapterLabel, shorterChapterLabels } from '@/domain/reference-labels';
import { useIsSeen } from '@/hooks/use-is-seen';
import { useLatestWhile } from '@/hooks/use-latest-while';
import { t } from '@/locales';

const SMALLEST_SIZE = 15;
const HEIGHT_OF_ONE_LINE = Math.ceil(TYPE.heading.lineHeight * CONTROL_TEXT_SCALE) + 1;

/** The first of some wordings that fits on one line. Each is tried before the frame is painted. */
function OneLine({ wordings, fontSize }: { wordings: string[]; fontSize: number }): ReactElement {
  const [tried, setTried] = useState(0);
  const box = useRef<View>(null);
  // When not even the shortest fits, it stops growing with the phone's text size.
  const hasRunOut = tried === wordings.length;

  useLayoutEffect(() => {
    const wraps = box.current !== null && box.current.offsetHeight > HEIGHT_OF_ONE_LINE;
    if (wraps && !hasRunOut) setTried(tried + 1);
  }, [tried, hasRunOut]);

  return (
    <View ref={box} style={layout.shrink}>
      <Text
        variant="heading"
        numberOfLines={hasRunOut ? 1 : undefined}
        maxFontSizeMultiplier={hasRunOut ? 1 : CONTROL_TEXT_SCALE}
        style={{ fontSize: hasRunOut ? SMALLEST_SIZE : fontSize }}>
        {wordings[tried] ?? wordings.at(-1)}
      </Text>
    </View>
  );
}

/** Names the open chapter and opens the picker. In a narrow toolbar it is smaller and has no chevron. */
export function ChapterTitle({ isNarrow }: { isNarrow: boolean }): ReactElement {
  const { reading } = useFeatures();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const position = useLatestWhile(
    useStore(reading.store, (state) => state.position),
    useIsSeen(),
  );
  const title = chapterLabel(position);

  function turn(step: 1 | -1): void {
    const chapter = adjacentChapter(position, step);
    if (chapter) reading.open({ ...chapter, verse: 1 });
  }

  return (
    <Touchable
      label={t('read.chooseChapter', { chapter: title })}
      accessibilityActions={[
        { name: 'next', label: t('read.nextChapter') },
        { name: 'previous', label: t('read.previousChapter') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => turn(nativeEvent.actionName === 'next' ? 1 : -1)}
      onPress={() => navigation.navigate('Picker')}
      style={layout.shrink}>
      <Row gap={2}>
        <OneLine
          key={[title, position.translationId, width, fontScale].join()}
          wordings={[title, ...shorterChapterLabels(position)]}
          fontSize={isNarrow ? SMALLEST_SIZE : 17}
        />
        {!isNarrow && <Icon name="chevron-down" size={16} />}
      </Row>
    </Touchable>
  );
}
