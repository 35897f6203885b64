import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { diaryApi } from './api';
import { followUpsSlice } from './followUps';
import { diaryStatusSlice } from './diaryStatus';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';
import { toastsSlice } from './toasts';

export function createStore() {
  return configureStore({
    reducer: {
      followUps: followUpsSlice.reducer,
      diaryStatus: diaryStatusSlice.reducer,
      session: sessionSlice.reducer,
      settings: settingsSlice.reducer,
      toasts: toastsSlice.reducer,
      [diaryApi.reducerPath]: diaryApi.reducer,
    },
    // The development checks walk every cached record on each action.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(diaryApi.middleware),
    devTools: false,
  });
}

export type Store = ReturnType<typeof createStore>;
export type State = ReturnType<Store['getState']>;
export type Thunk<Result = Promise<void>> = ThunkAction<Result, State, unknown, UnknownAction>;
