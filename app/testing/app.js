import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { startDemoServer } from '../../e2e/testing/demoServer.js';
import { known } from '../../e2e/testing/localeFiles.js';
import { signingIn } from '../../e2e/testing/signingIn.js';
import { createApp } from '../App';
import { TRANSLATIONS } from '../src/locales';
import { createLocale } from '../src/locales/createLocale';
import { announceNetwork } from './native/expo-network';
import { ROOT_DIR } from './rootDir';

configure({ asyncUtilTimeout: 45_000 });

// The app syncs in the background, so its updates cannot all be inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  axios.interceptors.request.clear();
});

/** A demo server for the tests of this file. It has its fields once they start. */
export function demoServerForFile() {
  const server = {};
  beforeAll(async () => Object.assign(server, await startDemoServer(ROOT_DIR)));
  afterAll(() => server.stop());
  return server;
}

const english = createLocale(TRANSLATIONS, { language: 'en' });
const t = (key, params) => known(english.t(key, params));

const find = (role, name, state) => screen.findByRole(role, { name, ...state });
const press = async (role, name) => fireEvent.press(await find(role, name, { disabled: false }));

async function field(label) {
  const labelled = await screen.findAllByLabelText(label);
  return labelled.find(({ type }) => type === 'TextInput');
}

let App;

function startProcess() {
  App = createApp();
  render(<App />);
}

/** Drives the rendered app by the same words as the browser tests' phone. */
const phone = {
  t,
  find,
  field,
  at: (title) => find('heading', title),
  see: (words) => screen.findAllByText(words),
  tap: (name) => press('button', name),
  choose: (name) => press(/radio|checkbox|switch/, name),
  fill: async (label, text) => fireEvent.changeText(await field(label), text),
  back: () => phone.tap(t('common.back')),
  open: (route) => phone.tap(t(`home.tiles.${route}`)),

  async setUp(server) {
    await phone.fill(t('setup.address'), server.url);
    await linkPhone();
  },

  async offline() {
    axios.interceptors.request.use(() => Promise.reject(new Error('Network Error')));
    await act(async () => announceNetwork(false));
  },

  async online() {
    axios.interceptors.request.clear();
    await act(async () => announceNetwork(true));
  },

  /** No request leaves until the function that this returns is called. */
  holdRequests() {
    let letThrough;
    const held = new Promise((resolve) => (letThrough = resolve));
    axios.interceptors.request.use((request) => held.then(() => request));
    return letThrough;
  },

  reload() {
    screen.unmount();
    startProcess();
  },

  /** As Android does with a running app when the text size changes. */
  remount() {
    screen.unmount();
    render(<App />);
  },
};

const { setUp: linkPhone, ...signIns } = signingIn(phone, (name) => find('button', name));
Object.assign(phone, signIns);

/** Renders the real app and sets it up. With `as: username` it goes on to Home. */
export async function launchApp(server, { as } = {}) {
  startProcess();
  await phone.setUp(server);
  if (as) await phone.signIn(as);
  return phone;
}
