import { toFormat1 } from './format1';
import { toFormat2 } from './format2';
import { toFormat3 } from './format3';

/**
 * A database at version n has had the first n of these applied. Once released, a step never
 * changes: append a new one.
 */
export const MIGRATIONS = [toFormat1, toFormat2, toFormat3];
