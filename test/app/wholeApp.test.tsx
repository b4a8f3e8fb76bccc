import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {AppState, DeviceEventEmitter} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {App} from '../../App';
import {describeOn} from './support/platforms';
import {scenario} from './support/scenario';
import {startServerProcess} from './support/serverProcess';
import {createStandInServices} from './support/standInServices';
import {trackTimeouts} from './support/timeouts';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render transforms most of React Native when Jest's cache is empty.
jest.setTimeout(120_000);
configure({asyncUtilTimeout: 15_000});

const realFetch = global.fetch;
let server;
let services;
let cancelTimeouts;

beforeAll(async () => {
  // Responses from a real server arrive outside `act`, which React would warn about.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  cancelTimeouts = trackTimeouts();
  server = await startServerProcess();
});

afterAll(async () => {
  await server.stop();
  cancelTimeouts();
});

beforeEach(() => {
  global.fetch = realFetch;
  AppState.currentState = 'active';
  services = createStandInServices(server.url);
});

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

async function signIn(profile?) {
  const attendee = await server.createAttendee(profile);
  render(<App services={services} />);
  fireEvent.changeText(
    await screen.findByLabelText('E-mail address'),
    attendee.email,
  );
  await pressControl('button', 'Send me a code');
  const codeInput = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(
    codeInput,
    await server.waitForSignInCode(attendee.email),
  );
  return attendee;
}

async function findQrPayload() {
  await screen.findByLabelText('Ticket QR code');
  return screen.UNSAFE_getByType(QRCode).props.value;
}

async function readStoredText() {
  const keys = await services.storage.getAllKeys();
  return (await Promise.all(keys.map(services.storage.getItem))).join();
}

test('a first sign-in leads through onboarding to Home', async () => {
  await signIn({isOnboarded: false});
  await pressControl('button', 'Continue');
  await screen.findByText('Your privacy');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Finish');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
});

test('Ticket shows the QR code that the server issued', async () => {
  const {qrPayload} = await signIn();
  await pressControl('button', 'My ticket');

  expect(await findQrPayload()).toBe(qrPayload);
});

test('Ticket maximises the brightness until it closes', async () => {
  await signIn();
  await pressControl('button', 'My ticket');
  expect(services.brightness.maximiseBrightness).toHaveBeenCalledTimes(1);
  expect(services.brightness.restoreBrightness).not.toHaveBeenCalled();

  await pressControl('button', 'Back');
  await waitFor(() =>
    expect(services.brightness.restoreBrightness).toHaveBeenCalledTimes(1),
  );
});

test.each([
  ['Home', scenario.sessionTitle],
  ['Agenda', scenario.sessionTitle],
  ['People', scenario.peerName],
  ['Messages', scenario.messageText],
  ['Meetings', scenario.meetingPlace],
])('the %s tab shows "%s" from the server', async (tabName, expectedText) => {
  await signIn();
  const name = new RegExp(`^${tabName}`);
  await pressControl('tab', name);

  expect(screen.getByRole('tab', {name})).toBeSelected();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Ticket opens from the cache after a restart without the server', async () => {
  const {qrPayload} = await signIn();
  await waitFor(async () =>
    expect(await readStoredText()).toContain(qrPayload),
  );
  screen.unmount();
  global.fetch = jest
    .fn()
    .mockRejectedValue(new TypeError('Network request failed'));

  render(
    <App
      services={{...services, openSocket: () => ({send: noop, close: noop})}}
    />,
  );
  await pressControl('button', 'My ticket');

  expect(await findQrPayload()).toBe(qrPayload);
  expect(fetch).toHaveBeenCalled();
});

describeOn('android', () => {
  test('the back button returns to the previous onboarding step', async () => {
    await signIn({isOnboarded: false});
    await pressControl('button', 'Continue');
    await screen.findByText('Your privacy');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByText('Your profile')).toBeOnTheScreen();
  });
});
