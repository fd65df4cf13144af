import type { ThemeName } from '@/types/settings';

const LIGHT = {
  ground: '#f2f7fd',
  card: '#ffffff',
  text: '#22272e',
  quiet: '#5a6778',
  line: '#dde5ef',
  accent: '#0b57c9',
  accentTint: '#e1ecfb',
  onAccent: '#ffffff',
  good: '#156b36',
  goodTint: '#dff5e6',
  danger: '#b3261e',
  yellow: '#fdeea6',
  green: '#cdeed6',
  blue: '#c6dffc',
  pink: '#fbd5e4',
};

export type Palette = typeof LIGHT;
export type Tone = keyof Palette;

export const PALETTES: Record<ThemeName, Palette> = {
  light: LIGHT,
  dark: {
    ground: '#14181d',
    card: '#1c2128',
    text: '#e6e8eb',
    quiet: '#a3adba',
    line: '#2e353f',
    accent: '#7db1ff',
    accentTint: '#223349',
    onAccent: '#0d1b2e',
    good: '#86dba3',
    goodTint: '#1b3627',
    danger: '#ff9d94',
    yellow: '#564a14',
    green: '#1f4d33',
    blue: '#1d4570',
    pink: '#5e2a43',
  },
  sepia: {
    ground: '#f1e7d0',
    card: '#faf3e1',
    text: '#3d3122',
    quiet: '#6d5d47',
    line: '#e2d5b8',
    accent: '#8a4b12',
    accentTint: '#eddcb9',
    onAccent: '#fffaf0',
    good: '#3a5f1f',
    goodTint: '#e0e8c3',
    danger: '#a3281c',
    yellow: '#f7e28c',
    green: '#cfe5b9',
    blue: '#cadded',
    pink: '#f5cdd0',
  },
};

/** The highlighter pens themselves, which look the same in every theme. */
export const SWATCHES = { yellow: '#f9db5c', green: '#9ddcae', blue: '#9ac6f7', pink: '#f6b0cd' };

/** The things in Scan's picture that are the same colour in every theme. */
export const PICTURE = {
  paper: '#fffaec',
  shadedPaper: '#faf2dc',
  print: '#cdbf98',
  ribbon: '#d9a521',
  phone: '#39414c',
};

/** For what is drawn over the camera's picture, or behind a dialog or sheet. */
export const OVERLAY = {
  ground: '#16130f',
  shade: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.12)',
  ink: '#ffffff',
};

export const FONTS = {
  control: 'Inter_400Regular',
  controlStrong: 'Inter_600SemiBold',
  book: 'Literata_400Regular',
  bookItalic: 'Literata_400Regular_Italic',
  bookStrong: 'Literata_600SemiBold',
  hebrew: 'Cardo_400Regular',
  greek: 'NotoSerif_400Regular',
};

export const TYPE = {
  screenTitle: { fontFamily: FONTS.controlStrong, fontSize: 28, lineHeight: 36 },
  bookTitle: { fontFamily: FONTS.bookStrong, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: FONTS.controlStrong, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.controlStrong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.control, fontSize: 16, lineHeight: 23 },
  excerpt: { fontFamily: FONTS.book, fontSize: 16, lineHeight: 25 },
  label: { fontFamily: FONTS.controlStrong, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONTS.control, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: FONTS.control, fontSize: 11, lineHeight: 14 },
};

export const BOOK_LINE_HEIGHT = 1.7;

export const SIZES = {
  padding: 16,
  cardRadius: 12,
  sheetRadius: 16,
  toolbar: 56,
  touch: 44,
  column: 680,
};

/** Text in toolbars, tabs and grids grows this far with the system's size; all else grows freely. */
export const CONTROL_TEXT_SCALE = 1.4;
