import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Dimensions, Platform } from 'react-native';
import { closeDatabase } from '@/storage/database';

/** Lets time pass, and all that it sets off finish. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Sets the phone's text size. React Native's own default under Jest is 2. */
export function setTextScale(fontScale: number) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
}

/** Starts the whole app, on whatever the disk holds. */
export async function launch(initialUrl = '/') {
  jest.mocked(AppState.addEventListener).mockClear();
  renderRouter('./app', { initialUrl });
  await wait(50);
}

export async function launchAndOnboard() {
  await launch();
  await tap('start');
}

/** Kills the app and starts it again. */
export async function relaunch(link?: string) {
  screen.unmount();
  await closeDatabase();
  await launch(link);
}

/** Taps each control in turn, far enough apart not to be double taps. */
export async function tap(...testIDs: string[]) {
  for (const id of testIDs) {
    fireEvent.press(await screen.findByTestId(id));
    await wait(600);
  }
}

/** A finger's touch at a point, stamped by the system as it lands. */
export function touchAt(pageX: number, pageY: number, timestamp = performance.now()) {
  return { nativeEvent: { pageX, pageY, timestamp } };
}

export async function type(testID: string, text: string) {
  fireEvent.changeText(await screen.findByTestId(testID), text);
  await wait();
}

/** Chooses a value in the platform's date or time picker. */
export async function pick(testID: string, value: Date) {
  await tap(testID);
  if (Platform.OS === 'android') {
    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    act(() => onValueChange({} as never, value));
  } else {
    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, value);
    fireEvent.press(screen.getByLabelText('Done'));
  }
  await wait(600);
}

export async function comeToForeground() {
  act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener('active');
    }
  });
  await wait(50);
}
