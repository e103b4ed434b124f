import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './renderApp';

const SHEET_ANIMATION_MS = 300;

async function pressElement(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(0);
}

export const pressButton = name => pressElement('button', name);
export const chooseSegment = name => pressElement('radio', name);
export const toggleSwitch = name => pressElement('switch', name);

export const finishSheetAnimation = () => advanceTime(SHEET_ANIMATION_MS);

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Shows `text` as a QR code to the open scanner. */
export async function scanQrCode(text) {
  fireEvent(await screen.findByTestId('qr-scanner-view'), 'scan', text);
  await finishSheetAnimation();
}

export async function releaseSlider(label, value) {
  fireEvent(await screen.findByLabelText(label), 'slidingComplete', value);
  await advanceTime(0);
}
