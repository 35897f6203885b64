import { act, fireEvent } from 'expo-router/testing-library';
import { startListening } from 'react-native-gesture-handler/src/handlers/gestures/eventReceiver';
import { fireGestureHandler } from 'react-native-gesture-handler/src/jestUtils';
import { State } from 'react-native-gesture-handler/src/State';
import { wait } from './app';

/** Drags a row to the left with the phone's own pan gesture, and lets go. */
export async function swipeLeft(row, distance = 200) {
  // Jest gives the row the library's source, while the app's root started the compiled copy.
  startListening();
  let detector = row;
  while (detector.props.gesture?.handlerName !== 'PanGestureHandler') detector = detector.parent;
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: 360, height: 56 } } });
  const drag = { translationX: -distance, velocityX: 0 };
  act(() =>
    fireGestureHandler(detector.props.gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...drag },
      { state: State.END, ...drag },
    ]),
  );
  await wait();
}
