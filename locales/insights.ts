import { area } from './area';

export const insights = area({});
