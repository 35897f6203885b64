import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DayField } from '@/components/ui/PickerField';
import { Picture } from '@/components/ui/Picture';
import { SheetHost } from '@/components/ui/SheetHost';
import { launchAndOnboard, tap, wait } from '../support/app';
import { setClock } from '../support/device';
import { storedRecords } from '../support/stored';
import { swipeLeft } from '../support/swipe';

beforeEach(() => setClock('2026-03-03T14:00:00Z'));

const hostsIn = (element, name: RegExp) =>
  element.findAll(({ type }) => typeof type === 'string' && name.test(type));

const frontScreen = () => hostsIn(screen.UNSAFE_root, /^RNSScreen$/).at(-1).props;

describe('pictures', () => {
  test('each shape reaches the native view, and a new picture replaces the old', () => {
    const draw = (d: string) => (
      <Picture svg={`<svg viewBox="0 0 8 4"><path d="${d}"/></svg>`} width={80} height={40} />
    );
    render(draw('M0 0H8'));
    for (const d of ['M0 4H8', 'M0 0H8']) {
      screen.rerender(draw(d));
      expect(hostsIn(screen.UNSAFE_root, /^RNSVGPath$/).map(({ props }) => props.d)).toEqual([d]);
    }
    const [canvas] = hostsIn(screen.UNSAFE_root, /^RNSVGSvgView/);
    expect(canvas.props).toMatchObject({ bbWidth: 80, bbHeight: 40, vbWidth: 8, vbHeight: 4 });
  });

  test('every stool on Today is drawn', async () => {
    await launchAndOnboard();
    for (let type = 1; type <= 7; type++) {
      const tile = screen.getByTestId(`quick-bristol-${type}`);
      expect(hostsIn(tile, /^RNSVG(Path|Ellipse|Circle)$/).length).toBeGreaterThan(0);
    }
  });
});

test('a long swipe deletes a row, and a short one does not', async () => {
  await launchAndOnboard();
  await tap('quick-bristol-3');
  await swipeLeft(screen.getByTestId('entry-row'), 40);
  expect((await storedRecords()).bowelMovements).toHaveLength(1);
  await swipeLeft(screen.getByTestId('entry-row'), 100);
  expect((await storedRecords()).bowelMovements).toEqual([]);
});

describe('forms', () => {
  const FORMS = ['/entry/pain', '/reminder', '/report/new-pdf', '/report/export-csv'];

  test.each([
    { reduced: false, stackAnimation: 'slide_from_bottom' },
    { reduced: true, stackAnimation: 'none' },
  ])('with reduced motion $reduced, each is pushed with $stackAnimation', async (expected) => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(expected.reduced);
    await launchAndOnboard();
    for (const form of FORMS) {
      act(() => router.push(form));
      await wait(50);
      expect(frontScreen()).toMatchObject({
        stackAnimation: expected.stackAnimation,
        stackPresentation: 'push',
      });
    }
  });

  test('a drag across the pain form is not the way back', async () => {
    await launchAndOnboard();
    await tap('add', 'add-pain');
    expect(frontScreen().fullScreenSwipeEnabled).toBe('false');
  });
});

describe('sheets', () => {
  test('a closing sheet stays while it slides away, and takes no taps', async () => {
    await launchAndOnboard();
    await tap('add');
    fireEvent.press(screen.getByLabelText('Close'));
    await wait(100);
    const leaving = () => screen.queryByTestId('add-note', { includeHiddenElements: true });
    fireEvent.press(leaving());
    await wait(200);
    expect(leaving()).toBeNull();
    expect(screen).toHavePathname('/');
  });

  test('Back closes the sheet, and is then left to the navigator', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await launchAndOnboard();
    await tap('add');
    const [, onBack] = listen.mock.lastCall;
    const remove = jest.spyOn(listen.mock.results.at(-1).value, 'remove');
    act(() => expect(onBack()).toBe(true));
    expect(screen.queryByTestId('add-note')).toBeNull();
    expect(remove).toHaveBeenCalled();
  });
});

test.each([
  { value: '2026-03-01', last: undefined, latest: new Date(2026, 2, 3) },
  { value: '2026-03-01', last: '2026-03-04', latest: new Date(2026, 2, 4) },
  { value: '2027-03-03', last: undefined, latest: new Date(2027, 2, 3) },
])('a picker on $value, with last $last, reaches $latest', async ({ latest, ...field }) => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <SheetHost>
        <DayField testID="day" label="Date" onChange={() => {}} {...field} />
      </SheetHost>
    </SafeAreaInsetsContext>,
  );
  await tap('day');
  const { maximumDate } =
    Platform.OS === 'ios'
      ? screen.getByTestId('picker').props
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  expect(maximumDate.toDateString()).toBe(latest.toDateString());
});
