import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import type { Day } from '@/types/records';
import type { Wording } from '@/utils/wording';
import type { State, Store } from '.';

export const useStoreDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useStoreSelector = useSelector.withTypes<State>();

export function useToday(): Day {
  return useStoreSelector((state) => state.session.today);
}

export function useWording(): Wording {
  const { t } = useTranslation();
  const locale = useStoreSelector((state) => state.settings.locale);
  const weightUnit = useStoreSelector((state) => state.settings.weightUnit);
  return useMemo(() => ({ t, locale, weightUnit }), [t, locale, weightUnit]);
}
