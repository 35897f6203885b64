import { area } from './area';

export const reports = area({});
