import { sampleDiary } from '@/scripts/sampleDiary';
import { expect, type Diary } from '../diary';
import { installProbe } from './probe';
import { PHONE_SCENES, SCENES, type Scene } from './scenes';

const NOW = '2026-03-03T14:00:00Z';
const RECORDS = sampleDiary({ seed: 11, days: 35, lastDay: '2026-03-02' });
const ROUTES = [...SCENES, ...PHONE_SCENES].map(({ route }) => route);
const STEPPER = /^(previous|next)-(day|month)$/;

/** Somewhere that was reached by further taps from a scene. */
interface Place {
  /** The taps that lead there from the scene: the few that should do, then all that were made. */
  ways: string[][];
  route: string;
  sheet: string;
  controls: string[];
}

function hasOwnScene(from: Place, key: string, to: Place) {
  const leftSheet = from.sheet !== '' && to.sheet === '';
  const leftRoute = to.route !== from.route && ROUTES.includes(to.route);
  return leftSheet || leftRoute || key === 'add' || STEPPER.test(key);
}

/** Double taps the controls of a scene, and of whatever they bring up. */
export class Sweeper {
  swept = 0;
  private known = new Set<string>();
  private stamp = 0;
  /** The taps that have counted since the scene was entered. */
  private trail: string[] = [];

  constructor(
    private diary: Diary,
    private scene: Scene,
    /** Gives seeded numbers from 0 to 1. */
    private roll: () => number,
  ) {}

  /** Sweeps every control, or only `sample` of the scene's and of one place beyond it. */
  async run(sample?: number) {
    const { page } = this.diary;
    await page.addInitScript(installProbe);
    page.on('filechooser', () => page.evaluate(() => (window as any).sent.push('file chooser')));
    await this.enter();
    const places = [await this.news([])];
    expect(places[0].route).toBe(this.scene.route);
    for (const place of places) {
      for (const key of sample ? this.choose(place.controls, sample) : place.controls) {
        await this.check(key, await this.reach(place, key));
        if (sample && places.length > 1) continue;
        const next = await this.news([...place.ways[0], key]);
        if (!hasOwnScene(place, key, next) && next.controls.length > 0) places.push(next);
      }
    }
  }

  /** The second half lands once the first has done all that it will, and must change nothing. */
  private async check(key: string, point: { x: number; y: number }) {
    const launch = await this.probe('launch');
    await this.tap(point, 1000);
    const single = await this.probe('outcome');
    // The last tap is kept in memory, so the rule cannot reach across a restart.
    if ((await this.probe('launch')) !== launch) return void this.trail.push(key);
    const stillThere = (await this.probe('survey')).controls.includes(key);
    await this.tap(point, 300);
    const double = await this.probe('outcome');
    const steps = STEPPER.test(key) && stillThere;
    this.trail.push(key, ...(steps ? [key] : []));
    if (steps) expect.soft(double, key).not.toEqual(single);
    else expect.soft(double, key).toEqual(single);
    this.swept += 1;
  }

  private async reach(place: Place, key: string) {
    const across = 0.15 + 0.7 * this.roll();
    const isHere = ({ route, sheet }) => route === place.route && sheet === place.sheet;
    const aim = async () => isHere(await this.probe('survey')) && this.probe('aim', key, across);
    // Stepping back is far quicker than starting again.
    let point = await aim();
    for (let step = 0; step < 3 && !point && (await this.stepBack(place)); step++)
      point = await aim();
    for (const way of place.ways) {
      if (point) break;
      await this.enter();
      for (const tap of way) await this.press(tap);
      point = await aim();
    }
    expect(point, `${[...place.ways[1], key].join(', ')} can be reached`).toBeTruthy();
    return point;
  }

  private async stepBack(place: Place) {
    const { route, sheet, controls } = await this.probe('survey');
    const tab = `tab-${place.route.slice(1) || 'today'}`;
    const ways = sheet ? ['scrim'] : route === place.route ? [] : ['back', tab];
    const way = !place.sheet && ways.find((key) => controls.includes(key));
    return way && this.press(way);
  }

  /** Starts again on a new copy of the diary. */
  private async enter() {
    const { diary, scene } = this;
    await diary.uninstall();
    if (scene.firstLaunch) {
      await diary.open(NOW);
      await diary.get('start').waitFor();
    } else await diary.restore(RECORDS, NOW);
    await diary.page.clock.setFixedTime(NOW);
    await this.probe('settle');
    this.stamp = Date.now();
    if (scene.onlyNew) await this.news([]);
    for (const step of scene.steps) {
      if (typeof step === 'string') expect(await this.press(step), step).toBe(true);
      else await step(diary);
    }
    await this.probe('settle');
    this.trail = [];
  }

  private async press(key: string) {
    const point = await this.probe('aim', key, 0.5);
    if (!point) return false;
    await this.tap(point, 1000);
    this.trail.push(key);
    await this.probe('settle');
    return true;
  }

  /** Only the stamps on the taps are `gap` apart, so the machine's speed does not matter. */
  private tap({ x, y }: { x: number; y: number }, gap: number) {
    return this.diary.tapAt(x, y, (this.stamp += gap));
  }

  /** The place that is in front, with only the controls that are new to this sweep. */
  private async news(shortWay: string[]): Promise<Place> {
    const { route, sheet, controls } = await this.probe('survey');
    const isNew = (key: string) => {
      const id = [route, sheet, key].join(' > ');
      return !this.known.has(id) && this.known.add(id);
    };
    return { ways: [shortWay, [...this.trail]], route, sheet, controls: controls.filter(isNew) };
  }

  private choose(keys: string[], count: number) {
    const ranked = keys.map((key) => ({ key, rank: this.roll() })).sort((a, b) => a.rank - b.rank);
    return ranked.slice(0, count).map(({ key }) => key);
  }

  private async probe(method: string, ...input: unknown[]) {
    const call = ([name, values]) => (window as any).probe[name](...values);
    try {
      return await this.diary.page.evaluate(call, [method, input]);
    } catch (error) {
      // A few controls restart the app.
      if (!/context was destroyed/.test(error)) throw error;
      await this.diary.page.waitForLoadState();
      return this.probe(method, ...input);
    }
  }
}
