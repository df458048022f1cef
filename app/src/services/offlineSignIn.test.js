import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from '../../testing/native/expo-secure-store';
import { openOfflineSignIn } from './offlineSignIn';
import { openTokens } from './tokens';

const user = { id: 'res.user/7', username: 'Ahmed', role: 'cashier', allowedBranchIds: ['b1'] };
const right = { username: 'ahmed', password: 'كلمة سر طويلة' };
const wrong = { ...right, password: 'a guess' };

let nowMs;
const relaunch = () => openOfflineSignIn(() => nowMs);
const outcomeOf = async (credentials) =>
  (await relaunch()).signIn(credentials).catch(({ code, params }) => ({ code, ...params }));
const allPreferences = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(async () => {
  nowMs = Date.parse('2026-03-09T06:00:00Z');
  await (await relaunch()).remember(user, right.password);
});

test('only a remembered user with the right password gets in', async () => {
  expect(await outcomeOf(right)).toEqual(user);
  expect(await outcomeOf(wrong)).toEqual({ code: 'wrongPassword' });
  expect(await outcomeOf({ ...right, username: 'omar' })).toEqual({ code: 'firstSignInOnline' });

  await (await relaunch()).forget(user);
  expect(await outcomeOf(right)).toEqual({ code: 'firstSignInOnline' });
});

test('the hash is of no use without the secure store', async () => {
  expect(await allPreferences()).not.toContain(right.password);
  keychain.clear();
  expect(await outcomeOf(right)).toEqual({ code: 'wrongPassword' });
});

test('five wrong passwords start a pause that doubles, and outlasts a restart', async () => {
  for (let tries = 0; tries < 5; tries++) await outcomeOf(wrong);
  expect(await outcomeOf(right)).toEqual({ code: 'signInPaused', seconds: 30 });

  nowMs += 30_000;
  await outcomeOf(wrong);
  expect(await outcomeOf(right)).toEqual({ code: 'signInPaused', seconds: 60 });

  nowMs += 60_000;
  expect(await outcomeOf(right)).toEqual(user);
  await outcomeOf(wrong);
  expect(await outcomeOf(right)).toEqual(user);
});

test('a token is kept in the secure store alone, whatever the user’s id', async () => {
  await (await openTokens([])).keep({ user, token: 'the-token' });
  expect(await allPreferences()).not.toContain('the-token');

  const tokens = await openTokens([user]);
  expect(tokens.of(user)).toBe('the-token');
  await tokens.drop(user);
  expect((await openTokens([user])).of(user)).toBeUndefined();
});
