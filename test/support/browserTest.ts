import {test as baseTest, expect} from '@playwright/test';
import {preview} from 'vite';
import {getMidMorning, sampleEvent} from '../../dev/sample/event';
import {getChromiumLaunchOptions} from '../../dev/server/chromium';
import {createScratchDatabase} from '../../dev/server/databases';
import {createPanelApi} from '../../dev/server/panelApi';
import {templateModel} from '../../dev/server/templateModel';
import {createViteConfig} from '../../dev/server/viteConfig';
import {TestPhone} from './testPhone';
import {startTestServer} from './testServer';

export {expect};

export const test = baseTest.extend({
  launchOptions: [
    ({}, provide) => provide(getChromiumLaunchOptions()),
    {scope: 'worker'},
  ],

  /** Overrides of the services handed to the server. */
  services: [{}, {option: true}],

  /** A server on its own copy of the sample event, in the middle of the morning. */
  async server({services}, provide) {
    const database = await createScratchDatabase(process.env.SAMPLE_DATABASE);
    const server = await startTestServer(database.url, {
      openers: {model: templateModel, concurrency: 1},
      ...services,
    });
    server.clock.setNow(getMidMorning(sampleEvent));
    await provide(server);
    await server.stop();
    await database.drop();
  },

  apiUrl: ({server}, provide) => provide(server.url),

  /** Opens the app in a new browser context, signed in as `email` if given. `phone.user` calls the API as that person. */
  async openPhone({browser, server, apiUrl}, provide) {
    const pageServer = await preview({
      ...createViteConfig({
        apiUrl,
        port: 0,
        panelApi: createPanelApi(server.context),
      }),
      logLevel: 'silent',
    });
    const pageErrors = [];

    await provide(async ({email, ...contextOptions} = {}) => {
      const user = email && (await server.signIn(email));
      const context = await browser.newContext({
        viewport: {width: 390, height: 844},
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      context.setDefaultTimeout(15_000);
      const state = {
        token: user?.token ?? null,
        clockShiftMs: server.clock.getNow().getTime() - Date.now(),
      };
      await context.addInitScript(
        json => (localStorage['phone/a'] ??= json),
        JSON.stringify(state),
      );
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(`${pageServer.resolvedUrls.local[0]}app.html`);
      return Object.assign(new TestPhone(page), {user});
    });

    await Promise.all(browser.contexts().map(context => context.close()));
    await pageServer.close();
    expect(pageErrors).toEqual([]);
  },
});

/** Moves the server's clock to `time`, and the phones' clocks by the same amount. */
export async function setClocks(server, phones, time) {
  const shiftMs = new Date(time).getTime() - server.clock.getNow().getTime();
  server.clock.setNow(time);
  await Promise.all(phones.map(phone => phone.shiftClock(shiftMs)));
}
