import { screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { launchApp, pressControl } from './support/app.js';
import { setLocale } from './support/device.js';

const { backend } = globalThis;

// The phone is set to Korean in this file, and to English in the others.
beforeEach(() => setLocale('ko'));

test('SignIn renders in the phone’s language', async () => {
  launchApp();
  expect(await screen.findByRole('button', { name: '로그인 링크 받기' })).toBeOnTheScreen();
});

test('form errors are in the phone’s language', async () => {
  launchApp();

  await pressControl('로그인 링크 받기');

  expect(await screen.findByText('내용을 입력해 주세요.')).toBeOnTheScreen();
});

// The entry's session outlives a test, so this test must be the last.
test('the mailed link signs in on a cold start, and the session goes to the secure store', async () => {
  const diner = await backend.createAccount();
  launchApp(await backend.requestSignInLink(diner.email));

  await pressControl('로그인');

  expect(await screen.findByText('나를 위한 추천')).toBeOnTheScreen();
  expect(await getItemAsync('kinbite.session')).toContain(diner.id);
});
