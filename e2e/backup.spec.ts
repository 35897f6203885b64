import { expect, test } from './diary';

const stamp = '2026-03-03T09:00:00Z';
const RECORDS = {
  bowelMovements: [
    {
      id: 'b',
      occurredAt: stamp,
      bristolType: 6,
      urgent: true,
      blood: false,
      createdAt: stamp,
      updatedAt: stamp,
    },
  ],
  painReadings: [],
  dailyAssessments: [
    { date: '2026-03-03', wellBeing: 3, abdominalMass: 2, complications: [], updatedAt: stamp },
  ],
  weightEntries: [{ id: 'w', date: '2026-03-03', kg: 61.5, source: 'manual', externalId: null }],
  notes: [{ id: 'n', occurredAt: stamp, text: 'Soup for lunch' }],
};

test('a restore at first launch leads straight to Today', async ({ diary }) => {
  await diary.restore(RECORDS);
  await expect(diary.get('hbi-total')).toHaveText('6');
  await expect(diary.get('entry-row')).toHaveCount(5);
});
