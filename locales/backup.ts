import { area } from './area';

export const backup = area({});
