import { use } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Day } from '@/types/records';
import type { Wording } from '@/wording/phrases';
import type { State, Store } from '.';
import { WordingContext } from './wording';

export const useStoreDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useStoreSelector = useSelector.withTypes<State>();

export function useToday(): Day {
  return useStoreSelector((state) => state.session.today);
}

export function useWording(): Wording {
  return use(WordingContext);
}
