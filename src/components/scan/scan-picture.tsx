import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { FONTS, OVERLAY, PICTURE } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { chapterLabel } from '@/domain/reference-labels';

/** How much of its column each line fills, in per cent. */
const COLUMNS = [
  [100, 100, 100, 62, 100, 100, 100, 100, 48, 100],
  [100, 55, 100, 100, 100, 70, 100, 100, 100, 60],
];
const JOHN_3 = { book: 43, chapter: 3 };

/** Two columns of print, as bars. */
function Print({ lineCount, ink }: { lineCount: number; ink: string }): ReactElement {
  return (
    <View style={styles.print}>
      {COLUMNS.map((widths, column) => (
        <View key={column} style={styles.column}>
          {widths.slice(0, lineCount).map((width, line) => (
            <View key={line} style={[styles.bar, { width: `${width}%`, backgroundColor: ink }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** A left-hand page, or its mirror image. Its head and foot curve along two cropped ovals. */
function Leaf({ isRight }: { isRight?: boolean }): ReactElement {
  const backgroundColor = isRight ? PICTURE.shadedPaper : PICTURE.paper;
  return (
    <View style={styles.leaf}>
      <View style={[StyleSheet.absoluteFill, isRight && styles.mirrored]}>
        <View style={[styles.oval, styles.head, { backgroundColor }]} />
        <View style={[styles.paper, { backgroundColor }]} />
        <View style={[styles.oval, styles.edges]} />
        <View style={[styles.oval, styles.foot, { backgroundColor: usePalette().accent }]} />
      </View>
      <Print lineCount={10} ink={PICTURE.print} />
    </View>
  );
}

/** A phone held over an open Bible, with the page's chapter on its screen. */
export function ScanPicture(): ReactElement {
  const { accent, accentTint, card } = usePalette();
  return (
    <View aria-hidden style={styles.picture}>
      <View style={[styles.cover, { backgroundColor: accent }]} />
      <View style={styles.ribbon} />
      <Leaf />
      <Leaf isRight />
      <View style={[styles.phone, { backgroundColor: accentTint }]}>
        <View style={styles.seen}>
          <Print lineCount={7} ink={accent} />
        </View>
        <View style={[styles.card, { backgroundColor: card }]}>
          <Text allowFontScaling={false} style={styles.chapter}>
            {chapterLabel(JOHN_3)}
          </Text>
          <View style={[styles.button, { backgroundColor: accent }]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: 284, height: 232, flexDirection: 'row', justifyContent: 'center' },
  cover: { position: 'absolute', top: 18, left: 0, right: 0, height: 170, borderRadius: 9 },
  // The clear lower border cuts the ribbon's notch.
  ribbon: {
    position: 'absolute',
    top: 176,
    left: 136,
    height: 38,
    borderWidth: 6,
    borderColor: PICTURE.ribbon,
    borderBottomColor: 'transparent',
  },
  leaf: { width: 133, height: 182, paddingTop: 26, paddingHorizontal: 15, overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
  oval: { position: 'absolute', left: -62, width: 240, height: 120, borderRadius: '50%' },
  head: { borderWidth: 1, borderColor: PICTURE.print },
  paper: { position: 'absolute', top: 30, bottom: 0, width: '100%' },
  edges: { top: 163, backgroundColor: PICTURE.print },
  foot: { top: 168 },
  print: { flexDirection: 'row', gap: 8 },
  column: { flex: 1, gap: 9 },
  bar: { height: 4, borderRadius: 2 },
  phone: {
    position: 'absolute',
    top: 54,
    left: 158,
    width: 100,
    height: 170,
    justifyContent: 'space-between',
    padding: 5,
    borderWidth: 5,
    borderRadius: 18,
    borderColor: PICTURE.phone,
    boxShadow: `0 6px 14px ${OVERLAY.shadow}`,
    transform: [{ rotate: '8deg' }],
  },
  seen: { paddingTop: 7, paddingHorizontal: 4, opacity: 0.5 },
  card: { gap: 2, padding: 6, paddingTop: 2, borderRadius: 8 },
  chapter: { fontFamily: FONTS.bookStrong, fontSize: 15 },
  button: { height: 13, borderRadius: 5 },
});
