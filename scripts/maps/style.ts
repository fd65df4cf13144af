/** Every length is in units of a sheet this wide, so one label size suits all maps. */
export const SHEET_WIDTH = 1000;
export const PIXELS_PER_UNIT = 2.4;
export const TEXT_MARGIN = 22;

export const INK = {
  text: '#22272e',
  quiet: '#4d5866',
  paper: '#fffdf8',
  halo: 'rgba(255, 253, 246, 0.72)',
  sea: '#c5dff0',
  seaHalo: 'rgba(205, 228, 242, 0.75)',
  shallows: 'rgba(255, 255, 255, 0.13)',
  shore: '#5f93ba',
  river: '#5b9bcb',
  stone: '#54463a',
};

export const LINE_COLOURS = {
  red: '#c0302b',
  blue: '#0b57c9',
  purple: '#7a3aa3',
  green: '#1c7a4a',
  brown: '#96622d',
};

export const TINTS = {
  gold: '#eebd3f',
  green: '#86bd62',
  rose: '#e68a8a',
  violet: '#ab8fd6',
  orange: '#ee9c55',
  teal: '#5fbcab',
  grey: '#b5ab9a',
};

export type TextStyle = {
  face: 'Inter_500Medium' | 'Inter_700Bold' | 'Literata_600SemiBold' | 'Literata_500Medium_Italic';
  size: number;
  colour: string;
  spacing?: number;
  capitals?: boolean;
};

const WATER_TEXT = '#1f5a8a';
const LAND_TEXT = '#5b4026';

export const TEXT_STYLES = {
  realm: { face: 'Literata_600SemiBold', size: 33, colour: LAND_TEXT, spacing: 5, capitals: true },
  region: {
    face: 'Literata_600SemiBold',
    size: 23,
    colour: LAND_TEXT,
    spacing: 2.2,
    capitals: true,
  },
  terrain: { face: 'Literata_500Medium_Italic', size: 23, colour: LAND_TEXT, spacing: 0.5 },
  sea: { face: 'Literata_500Medium_Italic', size: 30, colour: WATER_TEXT, spacing: 2 },
  water: { face: 'Literata_500Medium_Italic', size: 20, colour: WATER_TEXT, spacing: 0.5 },
  city: { face: 'Inter_700Bold', size: 27, colour: INK.text },
  town: { face: 'Inter_500Medium', size: 22, colour: INK.text },
  peak: { face: 'Literata_500Medium_Italic', size: 21, colour: LAND_TEXT },
  heading: { face: 'Literata_600SemiBold', size: 33, colour: INK.text },
  legend: { face: 'Inter_500Medium', size: 22, colour: INK.quiet },
  scale: { face: 'Inter_500Medium', size: 18, colour: INK.text },
} satisfies Record<string, TextStyle>;
