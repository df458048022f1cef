import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { known } from './localeFiles.js';
import { SCREENSHOT_DIR } from './places.js';
import { signingIn } from './signingIn.js';
import { localeFor } from './strings.js';

export const PATIENCE_MS = 45_000;

const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
};

/** Finds things as a screen reader does, so only on the top screen. */
function finders(page) {
  const find = (role, name, within = page) => within.getByRole(role, { name, exact: true });
  const text = (words, within = page) =>
    within.getByText(words, { exact: true }).filter({ visible: true });
  return {
    find,
    text,
    group: (name, within) => find('group', name, within),
    field: (label, within) => find('textbox', label, within),
    dialog: () => page.getByRole('dialog').last(),
    at: (title) => page.getByRole('heading', { level: 1, name: title, exact: true }).waitFor(),
    see: (words, within) => text(words, within).first().waitFor(),
    gone: (words, within) => text(words, within).first().waitFor({ state: 'hidden' }),
    tap: (name, within) => find('button', name, within).click(),
    fill: (label, value, within) => find('textbox', label, within).fill(value),
    choose: (name, within) =>
      ['radio', 'checkbox', 'switch']
        .map((role) => find(role, name, within))
        .reduce((any, one) => any.or(one))
        .click(),
    async select(label, option, within) {
      await find('combobox', label, within).click();
      await find('option', option).click();
    },
  };
}

function moving(phone) {
  const back = () => phone.find('button', phone.t('common.back'));
  const homeOnly = () => phone.find('button', phone.t('home.switchContext'));
  return {
    back: () => back().click(),

    async home() {
      await back().or(homeOnly()).waitFor();
      if (await homeOnly().isVisible()) return;
      await phone.back();
      await phone.home();
    },

    async switchUser(username, context) {
      await phone.home();
      await phone.tap(phone.t('home.switchUser'));
      await phone.signIn(username, context);
    },

    /** Opens one of Home's tiles, by its route's name. */
    async open(route) {
      await phone.home();
      await phone.tap(phone.t(`home.tiles.${route}`));
    },
  };
}

function device(page) {
  const context = page.context();
  return {
    async offline() {
      await page.evaluate(() => navigator.serviceWorker?.ready.then(() => {}));
      await context.setOffline(true);
    },
    online: () => context.setOffline(false),
    reload: () => page.reload(),
    close: () => context.close(),

    /** The file that `act` shares, in the form that `pickFile` takes. */
    async sharedFile(act) {
      const [download] = await Promise.all([page.waitForEvent('download'), act()]);
      const buffer = await readFile(await download.path());
      return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
    },

    async pickFile(file, act) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), act()]);
      await chooser.setFiles(file);
    },

    screenshot: (name) => page.screenshot({ path: join(SCREENSHOT_DIR, `${name}.png`) }),
  };
}

/** A fresh install of the app, with storage of its own. */
export async function openPhone(browser, url, { language = 'en', size = 'phone', scale = 1 }) {
  const context = await browser.newContext({
    viewport: SIZES[size],
    deviceScaleFactor: scale,
    locale: language,
    hasTouch: true,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();

  const phone = {
    page,
    uncaught: [],
    locale: localeFor({ language }),
    t: (key, params) => known(phone.locale.t(key, params)),
    /** Tells the driver that the app now has another `language` or `digits`. */
    expect: (options) => (phone.locale = localeFor(options)),
    ...finders(page),
    ...device(page),
  };
  page.on('pageerror', (error) => phone.uncaught.push(error.stack));
  await page.goto(url);
  const seeButton = (name) => phone.find('button', name).waitFor();
  return Object.assign(phone, signingIn(phone, seeButton), moving(phone));
}
