import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Opening {
  status: 'opening' | 'open' | 'failed';
  /** Why the diary would not open. */
  failure: string;
}

export const openingSlice = createSlice({
  name: 'opening',
  initialState: { status: 'opening', failure: '' } as Opening,
  reducers: {
    /** Carries the time zone that the days are grouped in. */
    diaryOpened(opening, _: PayloadAction<string>) {
      opening.status = 'open';
    },
    diaryFailed(opening, { payload }: PayloadAction<string>) {
      opening.status = 'failed';
      opening.failure = payload;
    },
  },
});

export const { diaryOpened, diaryFailed } = openingSlice.actions;
