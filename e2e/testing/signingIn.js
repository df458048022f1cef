import { PASSWORD } from './demoServer.js';

/** The way in, for the browser's phone and Jest's. Each has its own way to `seeButton`. */
export function signingIn(phone, seeButton) {
  const t = (key) => phone.t(key);
  return {
    async setUp(deviceName = 'Forecourt phone') {
      await phone.fill(t('setup.deviceName'), deviceName);
      await phone.fill(t('setup.adminUsername'), 'admin');
      await phone.fill(t('signIn.password'), PASSWORD);
      await phone.tap(t('setup.connect'));
      await phone.at(t('signIn.title'));
    },

    async submitSignIn(username, password = PASSWORD) {
      await phone.fill(t('signIn.username'), username);
      await phone.fill(t('signIn.password'), password);
      await phone.tap(t('signIn.submit'));
    },

    /** Goes on to Home. `context` lists the tiles to choose on the way, by their names. */
    async signIn(username, context = []) {
      await phone.submitSignIn(username);
      for (const name of context) await phone.choose(name);
      await phone.tap(t('common.continue'));
      await seeButton(t('home.switchContext'));
    },
  };
}
