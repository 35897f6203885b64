import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SECTIONS } from '@/constants/scales';
import { deviceLanguageAndUnit } from '@/device/region';
import { i18n } from '@/locales';
import { write } from '@/storage/database';
import { rememberDiary } from '@/storage/diaryFiles';
import { patchSettings } from '@/storage/settings';
import { PREFERENCES, type Preference, type Settings } from '@/types/settings';
import type { Thunk } from '.';

export function firstLaunchSettings(): Settings {
  return {
    ...deviceLanguageAndUnit(),
    appearance: 'system',
    ownPreferences: [],
    healthLinked: false,
    healthRead: false,
    healthWrite: false,
    onboarded: false,
    lastBackupAt: null,
    reportLabel: '',
    reportSections: [...SECTIONS],
  };
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: firstLaunchSettings,
  reducers: { replaced: (_, { payload }: PayloadAction<Settings>) => payload },
});

/** Puts settings into effect without storing them. */
export function applySettings(settings: Settings): Thunk<void> {
  return (dispatch, getState) => {
    if (settings.onboarded && !getState().settings.onboarded) rememberDiary();
    if (i18n.language !== settings.locale) void i18n.changeLanguage(settings.locale);
    dispatch(settingsSlice.actions.replaced(settings));
  };
}

/** Rejects, with nothing changed, if the settings cannot be stored. */
export function saveSettings(patch: Partial<Settings>): Thunk {
  return async (dispatch, getState) => {
    dispatch(applySettings(await write((db) => patchSettings(db, getState().settings, patch))));
  };
}

/** A choice made in Settings, which a restore then leaves alone. */
export function choosePreferences(patch: Partial<Pick<Settings, Preference>>): Thunk {
  return (dispatch, getState) => {
    const own = getState().settings.ownPreferences;
    const ownPreferences = PREFERENCES.filter((name) => name in patch || own.includes(name));
    return dispatch(saveSettings({ ...patch, ownPreferences }));
  };
}
