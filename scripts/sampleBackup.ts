// Writes a backup of ten made-up years that end yesterday, for trying the app on a phone.
import { mkdirSync, writeFileSync } from 'node:fs';
import { BACKUP_FORMAT, BACKUP_VERSION } from '@/constants/backup';
import { dayOf, shiftDay } from '@/utils/days';
import { sampleDiary } from './sampleDiary';

const FILE = '.cache/sample-backup.json';

const diary = sampleDiary({ seed: 1, days: 3653, lastDay: shiftDay(dayOf(new Date()), -1) });
mkdirSync('.cache', { recursive: true });
writeFileSync(FILE, JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...diary }));
console.log(`Wrote ${FILE}`);
