import Slider from '@react-native-community/slider';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {advanceTime} from './renderApp';

const SHEET_ANIMATION_MS = 300;

async function pressElement(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(0);
}

export const pressButton = name => pressElement('button', name);
export const chooseSegment = name => pressElement('radio', name);
export const toggleSwitch = name => pressElement('switch', name);

const queryModals = isVisible =>
  screen.UNSAFE_queryAllByType(Modal).filter(({props}) => props.visible === isVisible);

/** Also reports each closed modal's native dismissal, as iOS does and Jest's Modal does not. */
export async function finishSheetAnimation() {
  const presentedModals = queryModals(true);
  await advanceTime(SHEET_ANIMATION_MS);
  const dismissedModals = queryModals(false).filter(modal => presentedModals.includes(modal));
  await act(async () => dismissedModals.forEach(({props}) => props.onDismiss?.()));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Shows `text` as a QR code to the open scanner. */
export async function scanQrCode(text) {
  await finishSheetAnimation();
  fireEvent(await screen.findByTestId('qr-scanner-view'), 'scan', text);
  await finishSheetAnimation();
}

export const getSlider = label => within(screen.getByLabelText(label)).UNSAFE_getByType(Slider);

export async function releaseSlider(label, value) {
  fireEvent(getSlider(label), 'slidingComplete', value);
  await advanceTime(0);
}

/** Turns the wheel of the picker field `label` to `optionLabel`. */
export async function pickOption(label, optionLabel) {
  await pressButton(label);
  const wheel = screen.getAllByLabelText(label).find(({props}) => props.items);
  const newIndex = wheel.props.items.findIndex(item => item.label === optionLabel);
  fireEvent(wheel, 'change', {
    nativeEvent: {newIndex, newValue: wheel.props.items[newIndex].value},
  });
  await finishSheetAnimation();
  await pressButton('Done');
  await finishSheetAnimation();
}

/** Presses a button that closes its sheet, and waits for what follows the animation. */
export async function pressSheetButton(name) {
  await finishSheetAnimation();
  await pressButton(name);
  await finishSheetAnimation();
}

/** Opens a profile from Profiles, and streams for 3 s. */
export async function goLive(profileName) {
  await pressButton(profileName);
  await advanceTime(0);
  await pressButton('Go Live');
  await advanceTime(3000);
}
