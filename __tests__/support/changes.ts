import { commitChanges, revertChanges } from '@/storage/changes';

export const commitChange = (change) => commitChanges([change]);
export const revertChange = (change) => revertChanges([change]);
