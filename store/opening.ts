import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureCause } from '@/utils/refusal';

export type OpeningFailure = FailureCause | 'newer';

interface Opening {
  status: 'opening' | 'regrouping' | 'open' | 'failed';
  /** How much of the regrouping is done, from 0 to 1. */
  progress: number;
  /** Why the diary would not open, or is covered by the screen about its damage. */
  failure: OpeningFailure | null;
  /** The screen about damage interrupts only once. */
  damageSeen: boolean;
  /** A diary was started here, and its storage has since come back empty. */
  vanished: boolean;
  /** What Delete all could not remove, for first launch to say. */
  leftover: string | null;
}

const initialState: Opening = {
  status: 'opening',
  progress: 0,
  failure: null,
  damageSeen: false,
  vanished: false,
  leftover: null,
};

export const openingSlice = createSlice({
  name: 'opening',
  initialState,
  reducers: {
    daysRegrouped(opening, { payload: share }: PayloadAction<number>) {
      opening.status = 'regrouping';
      opening.progress = share;
    },
    /** Carries the time zone that the days are grouped in. */
    diaryOpened(opening, _: PayloadAction<string>) {
      opening.status = 'open';
    },
    diaryFailed(opening, { payload }: PayloadAction<OpeningFailure>) {
      opening.status = 'failed';
      opening.failure = payload;
    },
    diaryVanished(opening) {
      opening.vanished = true;
    },
    damageFound(opening) {
      if (!opening.damageSeen) opening.failure = 'damaged';
    },
    damageShown(opening) {
      opening.failure = 'damaged';
    },
    damageDismissed(opening) {
      opening.failure = null;
      opening.damageSeen = true;
    },
    diaryErased: (_, { payload: leftover }: PayloadAction<string | null>): Opening => ({
      ...initialState,
      status: 'open',
      leftover,
    }),
  },
});

export const {
  daysRegrouped,
  diaryOpened,
  diaryFailed,
  diaryVanished,
  damageFound,
  damageShown,
  damageDismissed,
  diaryErased,
} = openingSlice.actions;
