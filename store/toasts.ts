import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { i18n } from '@/locales';
import type { Change } from '@/types/entry';
import { explainFailure } from '@/utils/refusal';
import type { Thunk } from '.';
import { formOpened } from './session';

export interface Toast {
  id: string;
  message: string;
  kind: 'notice' | 'failure' | 'logged' | 'deleted';
  /** What Undo takes back. */
  change?: Change;
}

const LIFETIME_MS: Record<Toast['kind'], number> = {
  notice: 3000,
  failure: 8000,
  // Long enough to reach Blood and Urgent half asleep.
  logged: 8000,
  deleted: 5000,
};

/** Each delete keeps its own Undo. Any other toast gives way to the next one, or to a form. */
const deletesOnly = (toasts: Toast[]): Toast[] => toasts.filter(({ kind }) => kind === 'deleted');

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [] as Toast[],
  reducers: {
    toastAdded: (toasts, { payload }: PayloadAction<Toast>) => [...deletesOnly(toasts), payload],
    toastRemoved: (toasts, { payload }: PayloadAction<string>) =>
      toasts.filter(({ id }) => id !== payload),
    toastsCleared: () => [],
  },
  extraReducers: (builder) => builder.addCase(formOpened, deletesOnly),
});

export const { toastRemoved, toastsCleared } = toastsSlice.actions;

export function showToast(
  message: string,
  kind: Toast['kind'] = 'notice',
  change?: Change,
): Thunk<void> {
  return (dispatch) => {
    const id = nanoid();
    dispatch(toastsSlice.actions.toastAdded({ id, message, kind, change }));
    setTimeout(() => dispatch(toastRemoved(id)), LIFETIME_MS[kind]);
  };
}

/** Runs an action that has no form to show its failure in, and shows it as a toast. */
export function orToast(action: Thunk<Promise<unknown>>): Thunk {
  return async (dispatch) => {
    try {
      await dispatch(action);
    } catch (error) {
      dispatch(showToast(explainFailure(error, i18n.t), 'failure'));
    }
  };
}
