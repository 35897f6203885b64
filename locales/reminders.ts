import { area } from './area';

export const reminders = area({});
