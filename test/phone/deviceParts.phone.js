import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Linking, NativeModules, Platform, Share } from 'react-native';
import {
  enterText,
  launchApp,
  layOutMap,
  openPinCard,
  pressControl,
  storeSession,
  waitForNativeView,
} from './support/app.js';
import { setLocationPermission } from './support/device.js';

const { backend } = globalThis;
let diner, mate, place, table;

beforeAll(async () => {
  ({ diner, mate, place, table } = await backend.createScenario());
  await storeSession(diner);
});

describe('the map', () => {
  test('gets its tiles and glyphs from local files', async () => {
    launchApp('kinbite://map');

    const { sources, glyphs } = JSON.parse((await layOutMap()).props.mapStyle);

    expect(JSON.stringify(sources)).toContain('"pmtiles://file:///');
    const glyphDirectory = new Directory(glyphs.replace('{fontstack}-{range}.pbf', ''));
    expect(new File(glyphDirectory, 'Pretendard-Bold-0-255.pbf').exists).toBe(true);
  });

  test('opens the card of a tapped pin', async () => {
    await openPinCard(place);

    expect(await screen.findByText(place.name)).toBeOnTheScreen();
  });

  test('links to the phone’s settings when location is denied', async () => {
    setLocationPermission('denied');
    launchApp('kinbite://map');

    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a slider', () => {
  test('follows a drag', async () => {
    launchApp('kinbite://map');
    const slider = await waitForNativeView('RNCSlider');

    act(() => slider.props.onRNCSliderValueChange({ nativeEvent: { value: 2.5 } }));

    expect(screen.getByRole('adjustable', { name: 'Radius' })).toHaveAccessibilityValue({ text: '2.5 km' });
  });

  test('steps for a screen reader', async () => {
    launchApp('kinbite://map');
    const slider = await screen.findByRole('adjustable', { name: 'Radius' });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(slider).toHaveAccessibilityValue({ text: '1.5 km' });
  });
});

const pickTime = Platform.select({
  async ios(timestamp) {
    fireEvent(await screen.findByLabelText('Time'), 'change', { nativeEvent: { timestamp } });
  },
  async android(timestamp) {
    NativeModules.RNCTimePicker.open.mockResolvedValue({ action: 'timeSetAction', timestamp });
    await pressControl('Time, 19:00');
    await waitFor(() => expect(screen.queryByText('19:00')).not.toBeOnTheScreen());
  },
});

test('the system picker sets a table’s time', async () => {
  launchApp(`kinbite://tables/new?restaurantId=${place.id}`);

  await pickTime(new Date(2024, 0, 15, 20, 30).getTime());
  await pressControl('Post request');

  expect(await screen.findByText(/^(Today|Tomorrow), 20:30$/)).toBeOnTheScreen();
});

function mockPickedPhoto() {
  const file = new File(Paths.cache, 'resized.jpg');
  file.create();
  const image = { saveAsync: async () => ({ uri: file.uri }), release() {} };
  ImageManipulator.manipulate.mockReturnValue({ resize() {}, renderAsync: async () => image, release() {} });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///picked.heic', width: 4032, height: 3024 }] });
}

test('a picked photo is uploaded with its review', async () => {
  mockPickedPhoto();
  launchApp(`kinbite://restaurants/${place.id}/detailed-review`);
  await pressControl('Yes', 'radio');
  await pressControl('4 stars', 'radio');
  await enterText('Tell the whole story', 'Worth the queue on a cold day.');
  await pressControl('Add photos');
  await screen.findByLabelText('Photo 1 of 1');

  await pressControl('Post review');

  await screen.findByText('Your review');
  const [visit] = await diner.all('/me/visits');
  expect(visit.review.photoUrls).toHaveLength(1);
});

describe('the share sheet', () => {
  test('gets a plan as text', async () => {
    const shareText = jest.spyOn(Share, 'share').mockResolvedValue({});
    launchApp(`kinbite://tables/${table.id}`);

    await pressControl('Share my plan');

    expect(shareText).toHaveBeenCalledWith({ message: expect.stringContaining(mate.nickname) });
  });

  test('gets the Pedia as a CSV file', async () => {
    const visitedPlace = await backend.addPlace({ name: '을지면옥' });
    await diner.post('/reviews', { restaurantId: visitedPlace.id, kind: 'quick', revisit: true, tasteScore: 5 });
    launchApp('kinbite://pedia');

    await pressControl('Export CSV');

    await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: 'text/csv' }));
    expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain('을지면옥');
  });
});

describe('a build with no AdSlot and no Notifier', () => {
  test('leaves no ad rows on Home', async () => {
    launchApp();
    await screen.findAllByTestId('place-card');

    const rows = screen.UNSAFE_getByProps({ onEndReachedThreshold: 1 }).props.data;

    expect(rows.length).toBeGreaterThan(6);
    expect(rows.filter(({ rowType }) => rowType === 'ad')).toEqual([]);
  });

  test('saves a notification toggle', async () => {
    await diner.patch('/me/notifications', { messages: false });
    launchApp('kinbite://settings');

    fireEvent(await screen.findByLabelText('Chat messages'), 'valueChange', true);

    await waitFor(async () => expect(await diner.get('/me/notifications')).toMatchObject({ messages: true }));
  });
});
