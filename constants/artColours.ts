import type { BristolType, PainScore } from './scales';
import type { Scheme } from './tokens';

/** Every drawn thing is a base colour with a highlight, edged and shaded in its own ink. */
export type Tones = { base: string; light: string; ink: string };

/** Paler as they get softer, and lifted in the dark so that they stand out from a dark card. */
export const stoolTones: Record<Scheme, Record<BristolType, Tones>> = {
  light: {
    1: { base: '#7D5236', light: '#B98D68', ink: '#3A2214' },
    2: { base: '#8F5E3A', light: '#C99B6E', ink: '#432714' },
    3: { base: '#AC7545', light: '#DAAD7C', ink: '#472913' },
    4: { base: '#B67F49', light: '#E2B886', ink: '#543116' },
    5: { base: '#C08B50', light: '#EBC898', ink: '#613B19' },
    6: { base: '#C5934F', light: '#EBCB94', ink: '#66421A' },
    7: { base: '#E2BC78', light: '#FBEFD3', ink: '#825A20' },
  },
  dark: {
    1: { base: '#AD7A53', light: '#DDB48E', ink: '#56351F' },
    2: { base: '#B68154', light: '#E2B98E', ink: '#55331B' },
    3: { base: '#BD8754', light: '#E4BB8C', ink: '#523018' },
    4: { base: '#C38D57', light: '#EDC89A', ink: '#613B1C' },
    5: { base: '#CC985D', light: '#F1D2A6', ink: '#6A431F' },
    6: { base: '#CE9E5B', light: '#F0D3A0', ink: '#6C471E' },
    7: { base: '#DDB976', light: '#FBEFD3', ink: '#825A20' },
  },
};

export type FaceTint = { skin: string; edge: string; ink: string };

/** From butter to coral, darker at every step so that the order survives in grey. */
export const painTints: Record<PainScore, FaceTint> = {
  0: { skin: '#FFF0B8', edge: '#C9922E', ink: '#5A3410' },
  1: { skin: '#FFE8A3', edge: '#C98B2B', ink: '#5A3210' },
  2: { skin: '#FFDF91', edge: '#C88229', ink: '#5A3010' },
  3: { skin: '#FFD384', edge: '#C67828', ink: '#582D10' },
  4: { skin: '#FFC57A', edge: '#C36C27', ink: '#562910' },
  5: { skin: '#FDB673', edge: '#BE6027', ink: '#532410' },
  6: { skin: '#FBA872', edge: '#B75328', ink: '#501F10' },
  7: { skin: '#F8996F', edge: '#AE4629', ink: '#4C1A10' },
  8: { skin: '#F48A6E', edge: '#A3392A', ink: '#471510' },
  9: { skin: '#EE7A6D', edge: '#972D2B', ink: '#421110' },
  10: { skin: '#E76A6A', edge: '#8A222B', ink: '#3D0C10' },
};

export const blankTints: Record<Scheme, FaceTint> = {
  light: { skin: '#EDEFF3', edge: '#A9B0BD', ink: '#7C8492' },
  dark: { skin: '#55565C', edge: '#8E8E93', ink: '#C9CAD1' },
};

export const faceColours = { white: '#FFFFFF', blush: '#F0503C', tear: '#DDF3FF' } as const;

export const skyTones = {
  sun: { base: '#FFD04D', light: '#FFF1BF', ink: '#B8730F' },
  rays: '#EFA31D',
  rain: { base: '#6DBBF1', ink: '#2C6DA5' },
} as const;

export type CloudTones = Record<'fair' | 'dull' | 'wet' | 'stormy', Tones>;

/** Darker as the weather worsens, and lifted in the dark so that the storm stays in view. */
export const cloudTones: Record<Scheme, CloudTones> = {
  light: {
    fair: { base: '#FFFFFF', light: '#FFFFFF', ink: '#7489A3' },
    dull: { base: '#CBD5E1', light: '#F1F5F9', ink: '#596C85' },
    wet: { base: '#93A3B9', light: '#CBD5E1', ink: '#3E4E66' },
    stormy: { base: '#59657F', light: '#8E9AB3', ink: '#232B3F' },
  },
  dark: {
    fair: { base: '#F5F8FC', light: '#FFFFFF', ink: '#7489A3' },
    dull: { base: '#C3CDDA', light: '#F1F5F9', ink: '#66788F' },
    wet: { base: '#94A4BB', light: '#CBD5E1', ink: '#4A5B74' },
    stormy: { base: '#6B7794', light: '#A3AEC6', ink: '#404A64' },
  },
};

type TorsoTones = Record<'body' | 'region' | 'bone' | 'shadow' | 'border' | 'ink', string>;

export const torsoTones: Record<Scheme, TorsoTones> = {
  light: {
    body: '#D3E3E5',
    region: '#F3F9F9',
    bone: '#7FA6AA',
    shadow: '#1F4247',
    border: '#5F8387',
    ink: '#2C4F54',
  },
  dark: {
    body: '#364346',
    region: '#46575B',
    bone: '#7F9B9F',
    shadow: '#0C1618',
    border: '#9BB6B9',
    ink: '#B4CCCE',
  },
};

/** From the lowest share to the highest, each step further in lightness from an empty region. */
export const heatRamps: Record<Scheme, readonly string[]> = {
  light: ['#A4DBD2', '#72C2B6', '#3FA295', '#148174', '#00564C'],
  dark: ['#3E7773', '#40968C', '#47B6A8', '#6AD8C9', '#B0F5EB'],
};

export const markColours = {
  ground: '#00796B',
  cover: '#FFFFFF',
  spine: '#BFEDE2',
  pages: '#8FD9CC',
  leaf: '#4DD0C0',
  ribbon: '#F2C46B',
  ink: '#06463F',
} as const;
