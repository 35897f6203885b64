import type { WeightUnit } from '@/types/settings';
import { plainDigits } from './digits';
import { Refusal } from './refusal';
import { toTenths } from './trends';

export const KG_PER_LB = 0.45359237;
const WEIGHT_LIMITS_KG = { min: 20, max: 300 } as const;
export const LB_PER_STONE = 14;

/** What stands in the weight form. `pounds` is the second field, used with stone alone. */
export interface WeightText {
  amount: string;
  pounds: string;
}

function parseAmount(text: string, unit: WeightUnit): number {
  const pattern = new RegExp(`^(\\d+\\.?\\d*|\\.\\d+)\\s*(?:${unit}s?)?$`, 'i');
  const number = pattern.exec(plainDigits(text).trim());
  if (!number) throw new Refusal('entry.weight.notANumber', { text: text.trim() });
  return Number(number[1]);
}

function parseKg({ amount, pounds }: WeightText, unit: WeightUnit): number {
  if (amount.trim() === '') throw new Refusal('entry.weight.empty');
  const value = parseAmount(amount, unit);
  if (unit === 'kg') return value;
  if (unit === 'lb') return value * KG_PER_LB;
  const extra = pounds.trim() === '' ? 0 : parseAmount(pounds, 'lb');
  if (extra >= LB_PER_STONE) throw new Refusal('entry.weight.tooManyPounds');
  // "10.7" could mean 10 st 7 lb or 10.7 stone, so it is not guessed at.
  if (!Number.isInteger(value)) throw new Refusal('entry.weight.wholeStones');
  return (value * LB_PER_STONE + extra) * KG_PER_LB;
}

export function isWeightInRange(kg: number): boolean {
  return kg >= WEIGHT_LIMITS_KG.min && kg <= WEIGHT_LIMITS_KG.max;
}

/** Reads a typed weight as unrounded kilograms, or refuses it with the reason. */
export function parseWeight(text: WeightText, unit: WeightUnit): number {
  const kg = parseKg(text, unit);
  if (isWeightInRange(kg)) return kg;
  const end = kg < WEIGHT_LIMITS_KG.min ? 'min' : 'max';
  const inOwnUnit = unit === 'kg' ? '' : ` (${weightLimit(end, unit)})`;
  throw new Refusal(end === 'min' ? 'entry.weight.tooLow' : 'entry.weight.tooHigh', {
    limit: weightLimit(end, 'kg') + inOwnUnit,
  });
}

/**
 * The typed weight, if it is over a tenth from the last one and so may be a slip. Null otherwise,
 * and for text that `parseWeight` refuses.
 */
export function suddenWeight(text: WeightText, unit: WeightUnit, lastKg: number): number | null {
  try {
    const kg = parseWeight(text, unit);
    return Math.abs(kg - lastKg) > lastKg / 10 ? kg : null;
  } catch {
    return null;
  }
}

/** Rounded inwards, so that the limit as shown is itself accepted. */
export function weightLimit(end: keyof typeof WEIGHT_LIMITS_KG, unit: WeightUnit): string {
  const kg = WEIGHT_LIMITS_KG[end];
  const lb = (end === 'min' ? Math.ceil : Math.floor)((kg / KG_PER_LB) * 10) / 10;
  return formatWeight(unit === 'kg' ? kg : lb * KG_PER_LB, unit);
}

export function weightText(kg: number, unit: WeightUnit): WeightText {
  if (unit === 'kg') return { amount: String(toTenths(kg)), pounds: '' };
  // Rounding comes before the split, or 69.85 kg would read 10 st 14 lb.
  const lb = toTenths(kg / KG_PER_LB);
  if (unit === 'lb') return { amount: String(lb), pounds: '' };
  return {
    amount: String(Math.floor(lb / LB_PER_STONE)),
    pounds: String(toTenths(lb % LB_PER_STONE)),
  };
}

export function formatWeight(kg: number, unit: WeightUnit): string {
  const { amount, pounds } = weightText(kg, unit);
  return unit === 'st' ? `${amount} st ${pounds} lb` : `${amount} ${unit}`;
}
