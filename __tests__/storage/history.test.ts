import { streamHistoryFile } from '@/device/historyFolder';
import { changeHistory } from '@/store/history';
import { files } from '../support/files';

const run = (job) => changeHistory(job)(jest.fn());

test('History never removes a file that is still being made', async () => {
  const sweepMeanwhile = () => run(async () => {});
  await run(async () => {
    await streamHistoryFile('a.csv', async (append) => {
      await append('first ');
      await sweepMeanwhile();
      await append('second');
    });
    await sweepMeanwhile();
    expect([...files.contents]).toEqual([['file:///documents/history/a.csv', 'first second']]);
  });
  // It never got its record, so now it goes.
  expect(files.uris()).toEqual([]);
});
