import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import axios from 'axios';
import { AppState, NativeModules } from 'react-native';
import { willPick } from '../../testing/native/expo-document-picker';
import { announceNetwork } from '../../testing/native/expo-network';
import { shareAsync } from '../../testing/native/expo-sharing';
import { apiAt } from './api';
import { watchForeground, watchNetwork } from './lifecycle';
import { pickFile } from './picker';
import { shareFile } from './sharing';
import { timers } from './timers';

test('a shared file replaces its namesake, and is picked again byte for byte', async () => {
  const file = { fileName: 'shift.handover', mimeType: 'application/octet-stream' };
  await shareFile({ ...file, content: 'an older and longer file' });
  await shareFile({ ...file, content: ['ل', Uint8Array.of(0, 255)] });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe(file.mimeType);

  expect(await pickFile()).toBeUndefined();
  willPick(uri);
  const picked = await pickFile();
  expect(picked).toMatchObject({ name: file.fileName, size: 4 });
  expect([...(await picked.bytes())]).toEqual([0xd9, 0x84, 0, 255]);
});

test('a request has a timeout, and carries only the bytes that it was given', async () => {
  const received = [];
  const server = createServer(async (request, response) => {
    received.push([request.url, request.headers.authorization, [...(await buffer(request))]]);
    response.setHeader('connection', 'close').end('{"digest":"abc"}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const request = jest.spyOn(axios, 'request');

  const api = apiAt(() => `http://127.0.0.1:${server.address().port}/fuel`);
  const bytes = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);
  await api.batch({ token: 'T' }, { bytes, digest: 'abc' }).finally(() => server.close());

  expect(received).toEqual([['/fuel/sync/batch', 'Bearer T', [2, 3]]]);
  expect(request.mock.lastCall[0].timeout).toBe(15_000);
});

test('a Wi-Fi with no internet counts as connected', () => {
  const onChange = jest.fn();
  const stop = watchNetwork(onChange);
  announceNetwork(true);
  stop();
  announceNetwork(false);
  expect(onChange.mock.calls).toEqual([[true]]);
});

test('a system sheet over the app does not count as leaving it', () => {
  const onChange = jest.fn();
  watchForeground(onChange);
  const [, announce] = AppState.addEventListener.mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) announce(state);
  expect(onChange.mock.calls.flat()).toEqual([true, false, true]);
});

test('timers are native where the module exists, and plain where it does not', async () => {
  await new Promise((resolve) => timers.setTimeout(resolve, 1));

  const native = { setTimeout: jest.fn(), addListener() {}, removeListeners() {} };
  NativeModules.RNBackgroundTimer = native;
  jest.isolateModules(() => {
    const { DeviceEventEmitter } = jest.requireActual('react-native');
    const built = jest.requireActual('./timers').timers;
    const [kept, cleared] = [jest.fn(), jest.fn()];
    built.setTimeout(kept, 30_000);
    built.clearTimeout(built.setTimeout(cleared, 60_000));

    for (const [id] of native.setTimeout.mock.calls) {
      DeviceEventEmitter.emit('backgroundTimer.timeout', id);
    }
    expect(native.setTimeout.mock.calls.map(([, delayMs]) => delayMs)).toEqual([30_000, 60_000]);
    expect(kept).toHaveBeenCalledTimes(1);
    expect(cleared).not.toHaveBeenCalled();
  });
});
