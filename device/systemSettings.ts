import { Linking, Platform } from 'react-native';

export function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}

/** From Android 12, exact alarms are the user's to allow. No library here can read the answer. */
export function hasAlarmSettings(): boolean {
  return Platform.OS === 'android' && Platform.Version >= 31;
}

export function openAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(openAppSettings);
}
