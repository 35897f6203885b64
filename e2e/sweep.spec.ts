import { nat, noBias, sample } from 'fast-check';
import { expect, test } from './diary';
import { test as standInTest } from './standIns/test';
import { PHONE_SCENES, SCENES, type Scene } from './sweep/scenes';
import { Sweeper } from './sweep/sweeper';

// `SWEEP=all` takes every control at every size. Otherwise each scene gets one size and a sample.
const FULL = process.env.SWEEP === 'all';
const SEED = 11;
const SAMPLE = 1;
const SIZES = [
  { width: 320, height: 568 },
  { width: 375, height: 667 },
  { width: 390, height: 844 },
];

function rollsFrom(seed: number) {
  const rolls = sample(noBias(nat(999)), { seed, numRuns: 1000 });
  let next = 0;
  return () => rolls[next++ % rolls.length] / 1000;
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

function sweep(scenes: Scene[], testOfBuild: typeof test) {
  scenes.forEach((scene, index) => {
    for (const size of FULL ? SIZES : [SIZES[index % SIZES.length]]) {
      const title = `${scene.name}, at ${size.width}×${size.height}`;
      testOfBuild(`${title}: a double tap is one`, async ({ diary }) => {
        if (FULL) test.setTimeout(900_000);
        await diary.page.setViewportSize(size);
        const sweeper = new Sweeper(diary, scene, rollsFrom(SEED + index + size.width));
        await sweeper.run(FULL ? undefined : SAMPLE);
        if (FULL) console.log(`${title}: ${sweeper.swept} controls`);
        expect(sweeper.swept).toBeGreaterThan(0);
      });
    }
  });
}

sweep(SCENES, test);

test.describe('over stand-ins', () => {
  // One worker takes them all, so that their build is made once.
  test.describe.configure({ mode: 'default' });
  if (FULL) sweep(PHONE_SCENES, standInTest);
});
