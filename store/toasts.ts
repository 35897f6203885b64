import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { i18n } from '@/locales';
import { explainFailure, Refusal } from '@/utils/refusal';
import type { Thunk } from '.';
import { diaryReplaced } from './diaryStatus';
import { formOpened } from './session';

export interface ToastContent {
  message: string;
  kind?: 'notice' | 'failure';
  /** What it is about, so that it can be taken down once it is no longer true. */
  subject?: string;
  undo?: Thunk<Promise<unknown>>;
  /** Where the toast's subject is, and what to say on any screen that does not show it. */
  elsewhere?: { path: string; message: string };
}

export interface Toast extends ToastContent {
  id: string;
  /**
   * A toast that is `leaving` is unseen, but still takes a tap that was aimed at it. One that is
   * `gone` only holds its place, so that no Undo moves as the thumb reaches for it.
   */
  phase: 'shown' | 'leaving' | 'gone';
}

const LEAVING_MS = 1000;
const READING_MS_PER_LETTER = 60;

function lifetimeMs({ message, kind, undo, elsewhere }: ToastContent): number {
  if (undo) return 5000;
  const least = kind === 'failure' ? 8000 : elsewhere ? 4000 : 3000;
  return Math.max(least, message.length * READING_MS_PER_LETTER);
}

function dropEmptyPlaces(toasts: Toast[]): void {
  while (toasts.at(-1)?.phase === 'gone') toasts.pop();
}

/** Each Undo keeps its own time. Any other toast gives way to the next one, or to a form. */
function giveWay(toasts: Toast[]): void {
  for (const toast of toasts) if (!toast.undo) toast.phase = 'gone';
  dropEmptyPlaces(toasts);
}

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [] as Toast[],
  reducers: {
    toastAdded(toasts, { payload }: PayloadAction<Toast>) {
      giveWay(toasts);
      const free = toasts.findIndex(({ phase }) => phase === 'gone');
      toasts[free < 0 ? toasts.length : free] = payload;
    },
    toastFaded(toasts, { payload }: PayloadAction<Pick<Toast, 'id' | 'phase'>>) {
      const toast = toasts.find(({ id }) => id === payload.id);
      if (toast && toast.phase !== 'gone') toast.phase = payload.phase;
      dropEmptyPlaces(toasts);
    },
  },
  extraReducers: (builder) => builder.addCase(formOpened, giveWay).addCase(diaryReplaced, () => []),
});

const { toastAdded, toastFaded } = toastsSlice.actions;

export function dismissToast(id: string): Thunk<void> {
  return (dispatch) => {
    dispatch(toastFaded({ id, phase: 'leaving' }));
    setTimeout(() => dispatch(toastFaded({ id, phase: 'gone' })), LEAVING_MS);
  };
}

export function dismissToastsOn(subject: string): Thunk<void> {
  return (dispatch, getState) => {
    for (const toast of getState().toasts) {
      if (toast.subject === subject) dispatch(dismissToast(toast.id));
    }
  };
}

export function addToast(content: ToastContent): Thunk<void> {
  return (dispatch) => {
    const id = nanoid();
    dispatch(toastAdded({ ...content, id, phase: 'shown' }));
    setTimeout(() => dispatch(dismissToast(id)), lifetimeMs(content));
  };
}

export function showToast(message: string, kind?: Toast['kind']): Thunk<void> {
  return addToast({ message, kind });
}

export function offerUndo(message: string, undo: Thunk<Promise<unknown>>): Thunk<void> {
  return addToast({ message, undo });
}

/** Runs an action that has no form to show its failure in, and shows it as a toast. */
export function orToast(action: Thunk<Promise<unknown>>, subject?: string): Thunk {
  return async (dispatch) => {
    try {
      await dispatch(action);
    } catch (error) {
      dispatch(addToast({ message: explainFailure(error, i18n.t), kind: 'failure', subject }));
    }
  };
}

/** An Undo that could not be written is offered again. One that was refused is not. */
export function undoFromToast(toast: Toast): Thunk {
  return orToast(async (dispatch) => {
    dispatch(dismissToast(toast.id));
    try {
      await dispatch(toast.undo!);
    } catch (error) {
      if (!(error instanceof Refusal)) dispatch(addToast(toast));
      throw error;
    }
  });
}
