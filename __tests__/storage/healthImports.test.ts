import { commitChange } from '../support/changes';
import { write } from '@/storage/database';
import { importSamples } from '@/storage/healthImports';
import { add, mass, wellBeing } from '../support/entries';
import { disk } from '../support/sqlite';
import { storedRecords, storedTotals } from '../support/stored';

const sample = (externalId, kg = 70, measuredAt = '2025-07-01T23:30:00.000Z') => ({
  externalId,
  kg,
  measuredAt,
  own: false,
});
const importAll = (...samples) => write((db) => importSamples(db, samples));

test('samples land once each on their local day, which is scored', async () => {
  await add(wellBeing('2025-07-03', 2), mass('2025-07-03', 1));
  const samples = [sample('a'), sample('a'), sample('b', 71, '2025-07-03T08:00:00.000Z')];
  expect(await importAll(...samples)).toMatchObject({
    added: [{ kg: 71 }, { kg: 70 }],
    outOfRange: 0,
  });
  expect(await importAll(...samples)).toMatchObject({ added: [], outOfRange: 0 });
  expect((await storedRecords()).weightEntries).toMatchObject([
    {
      date: '2025-07-02',
      kg: 70,
      source: 'health',
      externalId: 'a',
      updatedAt: samples[0].measuredAt,
    },
    { date: '2025-07-03', kg: 71, source: 'health', externalId: 'b' },
  ]);
  expect(await storedTotals()).toEqual({ '2025-07-02': null, '2025-07-03': 3 });
});

test('an imported weight that was deleted stays deleted', async () => {
  await importAll(sample('a'));
  const [entry] = (await storedRecords()).weightEntries;
  await commitChange({ before: { kind: 'weight', ...entry }, after: null });
  expect(await importAll(sample('a'))).toMatchObject({ added: [] });
  expect((await storedRecords()).weightEntries).toEqual([]);
});

test('samples outside 20 to 300 kg are skipped and counted', async () => {
  const samples = [19.9, 20, 300, 300.1, NaN].map((kg) => sample(String(kg), kg));
  expect(await importAll(...samples)).toMatchObject({
    found: 5,
    added: [{ kg: 20 }, { kg: 300 }],
    outOfRange: 3,
  });
});

test('an import that fails part-way changes nothing, and can be repeated', async () => {
  await storedRecords();
  disk.onStatement = (sql) => {
    if (sql.includes('hbi_snapshots')) throw new Error('database or disk is full');
  };
  await expect(importAll(sample('a'))).rejects.toThrow();
  disk.onStatement = null;
  expect((await storedRecords()).weightEntries).toEqual([]);
  expect(await importAll(sample('a'))).toMatchObject({ added: [{ kg: 70 }] });
});
