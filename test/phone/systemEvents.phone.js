import { screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler, KeyboardAvoidingView, Platform } from 'react-native';
import { enterText, launchApp, openPinCard, pressControl, storeSession } from './support/app.js';
import {
  pressBackButton,
  sendLayout,
  setAppState,
  setConnected,
  setKeyboardHeight,
  setLocale,
  WINDOW,
} from './support/device.js';
import { dropSocket, openSockets } from './support/network.js';

const { backend } = globalThis;
let diner, mate, place, review, table;

beforeAll(async () => {
  ({ diner, mate, place, review, table } = await backend.createScenario());
  await storeSession(diner);
});

const waitForChatConnection = () => waitFor(() => expect(screen.getByLabelText('Message')).toBeEnabled());

async function openChat() {
  launchApp(`kinbite://tables/${table.id}/chat`);
  await waitForChatConnection();
}

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('closes a dialog and stays on its screen', async () => {
      launchApp('kinbite://settings');
      await pressControl('Delete my data');
      await screen.findByText('Delete your data?');

      pressBackButton();

      expect(screen.queryByText('Delete your data?')).not.toBeOnTheScreen();
      expect(screen.getByText('Settings')).toBeOnTheScreen();
    });

    test('closes the photo viewer and stays on the review', async () => {
      launchApp(`kinbite://restaurants/${place.id}/compare`);
      await pressControl('Photo 1 of 1');
      await screen.findByLabelText('Close photos');

      pressBackButton();

      expect(screen.queryByLabelText('Close photos')).not.toBeOnTheScreen();
      expect(screen.getByText(review.body)).toBeOnTheScreen();
    });

    test('closes the pin card and stays on the map', async () => {
      await openPinCard(place);
      await screen.findByText(place.name);

      pressBackButton();

      expect(screen.queryByText(place.name)).not.toBeOnTheScreen();
      expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
    });

    test('returns from a place to the pin card that opened it', async () => {
      await openPinCard(place);
      await pressControl(place.name);
      await screen.findByText('Why this match');

      pressBackButton();

      expect(await screen.findByTestId('place-card')).toHaveTextContent(place.name, { exact: false });
    });

    test('asks before it leaves a changed form that keeps no draft', async () => {
      launchApp(`kinbite://report/review/${review.id}`);
      await enterText('Tell us more', 'Copied from a blog');

      pressBackButton();

      expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('leaves a review form without losing its text', async () => {
      launchApp(`kinbite://restaurants/${place.id}`);
      await pressControl('Write quick review');
      await enterText('In one line', 'Half a thought');

      pressBackButton();
      await pressControl('Write quick review');

      expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
    });

    test('leaves the app from Home', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      launchApp();
      await screen.findByText('For you');

      pressBackButton();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}

describe('the keyboard', () => {
  const KEYBOARD_HEIGHT = 336;
  // The keyboard covers the home indicator, so the footer's padding for it is subtracted.
  const EXPECTED_PADDING = KEYBOARD_HEIGHT - 34;

  /** Returns the native view that is padded to keep its content above the keyboard. */
  async function showKeyboard() {
    const avoidingView = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
    await sendLayout(avoidingView, WINDOW.height);
    setKeyboardHeight(KEYBOARD_HEIGHT);
    return avoidingView.findByType('View');
  }

  afterEach(() => setKeyboardHeight(0));

  test('lifts the chat’s message field', async () => {
    await openChat();

    const paddedView = await showKeyboard();

    await waitFor(() => expect(paddedView).toHaveStyle({ paddingBottom: EXPECTED_PADDING }));
    expect(within(paddedView).getByLabelText('Message')).toBeOnTheScreen();
  });

  test('lifts a form’s submit button', async () => {
    launchApp(`kinbite://restaurants/${place.id}/detailed-review`);
    await screen.findByText('Post review');

    const paddedView = await showKeyboard();

    await waitFor(() => expect(paddedView).toHaveStyle({ paddingBottom: EXPECTED_PADDING }));
    expect(within(paddedView).getByText('Post review')).toBeOnTheScreen();
  });

  test('lifts a dialog’s field', async () => {
    launchApp();
    await pressControl(/^Where:/);
    await screen.findByLabelText('Or find an area');

    const paddedView = await showKeyboard();

    await waitFor(() => expect(paddedView).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT }));
    expect(within(paddedView).getByText('Or find an area')).toBeOnTheScreen();
  });
});

describe('coming back from the background', () => {
  test('refetches what other diners changed', async () => {
    const otherTable = await backend.openTable(mate, { seats: 2 });
    launchApp(`kinbite://tables/new?restaurantId=${otherTable.restaurantId}`);
    await screen.findByText(/^2 seats left/);

    setAppState('background');
    await backend.openTable(mate, { place: otherTable.restaurant, seats: 3 });
    setAppState('active');

    expect(await screen.findByText(/^3 seats left/)).toBeOnTheScreen();
  });

  test('sends a review that was queued offline', async () => {
    const visitedPlace = await backend.addPlace();
    launchApp(`kinbite://restaurants/${visitedPlace.id}/quick-review`);
    await pressControl('Yes', 'radio');
    await pressControl('5 stars', 'radio');
    setConnected(false);
    await pressControl('Post review');
    await screen.findByText(/^Saved on this phone/);

    setAppState('background');
    setConnected(true, { silent: true });
    setAppState('active');

    expect(await screen.findByText('Your review')).toBeOnTheScreen();
    expect((await mate.get(`/restaurants/${visitedPlace.id}/reviews`)).items).toHaveLength(1);
  });

  test('replaces a chat socket that the system dropped', async () => {
    await openChat();

    setAppState('background');
    for (const id of openSockets.keys()) dropSocket(id);
    await backend.sendChatMessage(mate, table, 'Running late');
    setAppState('active');
    await screen.findByText('Running late');
    await waitForChatConnection();
    await backend.sendChatMessage(mate, table, 'I am here now');

    expect(await screen.findByText('I am here now')).toBeOnTheScreen();
  });

  test('follows a new phone language, also in the server’s text', async () => {
    launchApp(`kinbite://restaurants/${place.id}`);
    await screen.findByText('Detailed 1');

    setAppState('background');
    setLocale('ko');
    setAppState('active');

    expect(await screen.findByText(/취향 일치$/)).toBeOnTheScreen();
  });
});
