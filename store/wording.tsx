import type { TFunction } from 'i18next';
import {
  createContext,
  useEffect,
  useMemo,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { watchForeground } from '@/device/foreground';
import { timeHabits } from '@/device/region';
import { i18n } from '@/locales';
import type { Wording } from '@/wording/phrases';
import type { State } from '.';

/** The default serves the recovery screen, which stands outside the store. */
export const WordingContext = createContext<Wording>({
  t: i18n.t,
  locale: 'en-GB',
  weightUnit: 'kg',
  uses24HourClock: true,
  firstWeekday: 1,
});

/** i18next works each string out afresh, and one screen asks for a hundred fixed ones. */
function rememberFixed(t: TFunction): TFunction {
  const translate = t as (key: string, values?: object) => string;
  const known: Record<string, string> = {};
  return ((key: string, values?: object) =>
    values ? translate(key, values) : (known[key] ??= translate(key))) as TFunction;
}

/** Subscribes once for the whole app, so that a row or a button does not have to. */
export function WordingProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation(undefined, { i18n });
  const locale = useSelector((state: State) => state.settings.locale);
  const weightUnit = useSelector((state: State) => state.settings.weightUnit);
  // Android sends no event for a change of clock, so the phone is read again on each return.
  const [, renderAgain] = useReducer((renders: number) => renders + 1, 0);
  useEffect(() => watchForeground(renderAgain), []);
  const { uses24HourClock, firstWeekday } = timeHabits(locale);
  const wording = useMemo(
    () => ({ t: rememberFixed(t), locale, weightUnit, uses24HourClock, firstWeekday }),
    [t, locale, weightUnit, uses24HourClock, firstWeekday],
  );
  return <WordingContext value={wording}>{children}</WordingContext>;
}
