import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import App from '../../App';

let current;

const settle = () =>
  act(async () => {
    await new Promise(resolve => setTimeout(resolve, 0));
    await current?.settle();
  });

export async function show(element) {
  render(element);
  // The native side reports the insets, and nothing is drawn before it has.
  fireEvent(
    screen.UNSAFE_root.findByType('RNCSafeAreaProvider'),
    'insetsChange',
    {
      nativeEvent: {
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
        frame: { x: 0, y: 0, width: 390, height: 844 },
      },
    },
  );
  await settle();
}

export function openApp(phone) {
  current = phone;
  return show(<App store={phone.createStore()} />);
}

export const control = name =>
  screen.getAllByRole(/button|radio|switch|checkbox|^tab$/, { name }).at(-1);

export const tileNames = () =>
  screen.queryAllByTestId('tile').map(tile => tile.props.accessibilityLabel);

export const tile = label => control(new RegExp(`^${label},`));

export const readout = () => screen.getByTestId('readout').props.children;

/** Presses without letting any write finish in between. */
export function tapFast(...targets) {
  for (const target of targets) {
    const element = target.props ? target : control(target);
    expect(element).toBeEnabled();
    fireEvent.press(element);
  }
}

export async function tap(...targets) {
  for (const target of targets) {
    tapFast(target);
    await settle();
  }
}

export const keys = text =>
  [...text].map(key => (key === '.' ? 'Decimal point' : key));

export async function fill(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function happen(event) {
  await act(async () => event());
  await settle();
}

export const accessibilityAction = (element, actionName) =>
  happen(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );

export const moveAppTo = state =>
  happen(() => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    );
  });

export const pressAndroidBack = () =>
  happen(() => DeviceEventEmitter.emit('hardwareBackPress'));
