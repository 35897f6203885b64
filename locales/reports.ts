import { area } from './area';

export const reports = area({
  shareFailed: 'The share sheet could not be opened. Try again.',
});
