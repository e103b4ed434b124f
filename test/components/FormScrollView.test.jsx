import {fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, ScrollView, TextInput} from 'react-native';
import {FormScrollView} from '../../src/components/FormScrollView';

const INPUT_SIZE = {width: 300, height: 44};

const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', {});

const setViewportHeight = height =>
  fireEvent(screen.getByTestId('form'), 'layout', {nativeEvent: {layout: {height}}});

/** Renders a form 700 points high whose focused input is at `inputY`, and returns its scrollTo. */
function renderForm(inputY) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (ancestor, onSuccess) =>
      onSuccess(0, inputY, INPUT_SIZE.width, INPUT_SIZE.height),
  });
  render(<FormScrollView testID="form" />);
  setViewportHeight(700);
  return screen.UNSAFE_getByType(ScrollView).instance.scrollTo;
}

afterEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide', {});
  jest.clearAllMocks();
});

test('reveals a covered input when the view shrinks before the keyboard shows, as on iOS', () => {
  const scrollTo = renderForm(500);

  setViewportHeight(400);
  showKeyboard();

  expect(scrollTo).toHaveBeenCalledWith({y: 244});
});

test('reveals a covered input when the view shrinks after the keyboard shows, as on Android', () => {
  const scrollTo = renderForm(500);

  showKeyboard();
  setViewportHeight(400);

  expect(scrollTo).toHaveBeenCalledWith({y: 244});
});

test('does not scroll for an input that the keyboard does not cover', () => {
  const scrollTo = renderForm(100);

  showKeyboard();
  setViewportHeight(400);

  expect(scrollTo).not.toHaveBeenCalled();
});
