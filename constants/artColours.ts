import type { BristolType, PainScore, WellBeingLevel } from './scales';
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

export type FaceTint = { skin: string; hair: string; ink: string };

/** No face has a real skin tone. Pain runs from teal through violet to crimson, darkening. */
export const painTints: Record<PainScore, FaceTint> = {
  0: { skin: '#BFEDE2', hair: '#2A8C7F', ink: '#0F3F3B' },
  1: { skin: '#BBE7E8', hair: '#2E8792', ink: '#113D45' },
  2: { skin: '#BBE0EF', hair: '#3A80A3', ink: '#15394F' },
  3: { skin: '#BFD7F4', hair: '#4C78B2', ink: '#1C3357' },
  4: { skin: '#C6CDF5', hair: '#626FB9', ink: '#262C5A' },
  5: { skin: '#CEC2F2', hair: '#7765B8', ink: '#302558' },
  6: { skin: '#D6B6EB', hair: '#8A5AAE', ink: '#3A1F51' },
  7: { skin: '#DEA9DE', hair: '#9A4F9C', ink: '#421945' },
  8: { skin: '#E39BCB', hair: '#A64585', ink: '#471338' },
  9: { skin: '#E68CB3', hair: '#AE3B6B', ink: '#490E2A' },
  10: { skin: '#E67C98', hair: '#B23150', ink: '#47091C' },
};

/** The colour drains away as well-being falls. */
export const wellBeingTints: Record<WellBeingLevel, FaceTint> = {
  0: { skin: '#B4EEDF', hair: '#1F9483', ink: '#0F3F3B' },
  1: { skin: '#BEE1E3', hair: '#40868F', ink: '#173B42' },
  2: { skin: '#BFD0E0', hair: '#587A9B', ink: '#1F3348' },
  3: { skin: '#B9BDD4', hair: '#676C94', ink: '#262943' },
  4: { skin: '#ABA6BD', hair: '#6A6283', ink: '#241F35' },
};

export const blankTints: Record<Scheme, FaceTint> = {
  light: { skin: '#E9EBF0', hair: '#B4BAC6', ink: '#6B7280' },
  dark: { skin: '#C3C6CE', hair: '#7F838D', ink: '#4A4D55' },
};

export const faceColours = { white: '#FFFFFF', sweat: '#E4F6FF' } as const;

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
