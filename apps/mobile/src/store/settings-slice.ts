import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Language, type Settings } from '@virage/contracts';

interface SettingsState {
  values: Settings;
  systemLanguage: Language;
}

const initialState: SettingsState = { values: DEFAULT_SETTINGS, systemLanguage: 'en' };

function mergeSettings(state: SettingsState, { payload }: PayloadAction<Partial<Settings>>) {
  Object.assign(state.values, payload);
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    /** An edit by the user, which sync uploads. */
    changeSettings: mergeSettings,
    /** Values from storage or from another device. */
    restoreSettings: mergeSettings,
    setSystemLanguage(state, { payload }: PayloadAction<Language>) {
      state.systemLanguage = payload;
    },
  },
  selectors: {
    selectSettings: ({ values }) => values,
    selectLanguage: ({ values, systemLanguage }) =>
      values.language === 'system' ? systemLanguage : values.language,
  },
});

export const { changeSettings, restoreSettings, setSystemLanguage } = settingsSlice.actions;
export const { selectSettings, selectLanguage } = settingsSlice.selectors;
