import { healthData } from '@/__tests__/support/health';
import { notifier } from '@/__tests__/support/notifications';

Object.assign(globalThis, { standInPhone: { healthData, notifier } });

export { memoryHealthStore as healthStore } from '@/__tests__/support/health';
export const PhoneOnly = ({ children }) => children;
export const hasAlarmSettings = () => true;
export const openAlarmSettings = async () => {};
export const openAppSettings = async () => {};
export const openHealthSettings = async () => {};
