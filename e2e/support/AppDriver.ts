import { expect } from '@playwright/test';
import { unloadApp } from './PagePool';

/** Operates one app as its player would. */
export class AppDriver {
  /** What the app logged as a warning or an error, and what it threw. */
  consoleProblems = [];

  constructor(page, { backend, simulator }) {
    this.page = page;
    this.simulator = simulator;
    this.backendUrl = backend.url;
    page.on('pageerror', (error) => this.consoleProblems.push(error.stack));
    page.on('console', (message) => {
      // The browser's own network messages have no arguments.
      const isFromScript = message.args().length > 0;
      if (isFromScript && ['warning', 'error'].includes(message.type())) {
        this.consoleProblems.push(message.text());
      }
    });
  }

  /** Starts the app, or restarts it with its stored data. */
  async launch({ backendUrl = this.backendUrl } = {}) {
    await this.page.goto(
      `${process.env.PREVIEW_URL}?backendUrl=${backendUrl}&companionUrl=${this.simulator.url}`,
    );
    await this.page.locator('#root > *').first().waitFor({ state: 'attached' });
    // A wide window shows the app in a frame.
    const phoneElement = await this.page.$('[title="Phone"]');
    this.frame = (await phoneElement?.contentFrame()) ?? this.page.mainFrame();
    await this.frame.waitForFunction(
      () => window.preview?.app.loadStatus === 'loaded',
    );
    // Tests read notifications from the fake phone, and this one covers buttons.
    await this.page.addStyleTag({ content: '.heads-up { display: none }' });
  }

  /** Ends the app's process. `launch` starts it again. */
  async kill() {
    await unloadApp(this.page);
  }

  async openLink(url) {
    await this.frame.evaluate(
      (link) => window.preview.phone.links.openUrl(link),
      url,
    );
  }

  getText(text, options) {
    return this.frame.getByText(text, options).filter({ visible: true });
  }

  getButton(name) {
    return this.frame.getByRole('button', { name, exact: true });
  }

  getHeading(name) {
    return this.frame.getByRole('heading', { name, exact: true });
  }

  /** Returns the row or card that has `title` among its texts. */
  getRow(title) {
    const has = this.frame.getByText(title, { exact: true });
    return this.frame.getByRole('button').filter({ has });
  }

  getField(name) {
    return this.frame.getByRole('textbox', { name, exact: true });
  }

  getSwitch(name) {
    return this.frame.getByRole('switch', { name, exact: true });
  }

  getNotificationCard() {
    return this.frame.getByRole('region', { name: 'Notification' });
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async pressRow(title) {
    await this.getRow(title).click();
  }

  async chooseOption(name) {
    await this.frame.getByRole('radio', { name }).click();
  }

  /** Presses a button of the open sheet, and waits until the sheet closes. */
  async confirmSheet(name) {
    const sheet = this.frame.getByRole('dialog');
    await sheet.getByRole('button', { name, exact: true }).click();
    await expect(sheet).toBeHidden();
  }

  async goBack(screenCount = 1) {
    for (let index = 0; index < screenCount; index += 1) {
      await this.pressButton('Back');
    }
  }

  async openTab(name) {
    await this.frame.getByRole('tab', { name }).click();
  }

  async submitLoginPage(buttonName) {
    const loginPage = this.frame.frameLocator('[title="Login page"]');
    await loginPage.getByRole('button', { name: 'Continue' }).click();
    await loginPage.getByRole('button', { name: buttonName }).click();
  }

  async completeSteamLogin(playerName) {
    await this.pressButton('Continue to Steam');
    await this.submitLoginPage(`Sign in as ${playerName}`);
  }

  async signInThroughLoginPage(playerName = 'Rook') {
    await this.pressButton('Sign in');
    await this.completeSteamLogin(playerName);
    await this.expectTabBar();
  }

  /** Seeds the signed-in state, without the Sign-in screen. */
  async signIn(playerName = 'Rook') {
    await this.completeSignIn(await this.simulator.signIn(playerName));
  }

  /** Seeds the state after "Continue without Steam". */
  async continueWithoutSteam() {
    await this.completeSignIn(null);
  }

  async completeSignIn(gameLogin) {
    await this.frame.evaluate(
      (login) => window.preview.app.completeSignIn(login),
      gameLogin,
    );
    await this.expectTabBar();
  }

  async expectTabBar() {
    await expect(
      this.frame.getByRole('tab', { name: 'Servers' }),
    ).toBeVisible();
  }

  async acceptPairing() {
    await this.pressButton('Accept');
    await expect(this.getButton('Accept')).toBeHidden();
  }

  /** The simulator pairs for the player who signed in last. */
  async pairServerThroughSheet(server) {
    await this.simulator.controlServer(server, 'pair');
    await this.acceptPairing();
  }

  async pairServer(server) {
    await this.seedPairing(await this.simulator.createPairing(server));
  }

  /** Accepts `pairing` with the sheet's defaults, without showing the sheet. */
  seedPairing(pairing) {
    return this.frame.evaluate((fields) => {
      const { pairings, squad } = window.preview.app.account;
      const time = Date.now();
      pairings.acceptRequest(
        {
          ...fields,
          origin: 'companionHistory',
          occurredAt: time,
          pairedAt: time,
        },
        { isShared: squad.squad !== null },
      );
    }, pairing);
  }

  /** Returns once the device's live connection has subscribed to it. */
  async pairDevice(server, deviceKey) {
    const getCount = () => this.simulator.getSubscriberCount(server, deviceKey);
    const previousCount = await getCount();
    await this.seedPairing(
      await this.simulator.createPairing(server, deviceKey),
    );
    await expect.poll(getCount).toBeGreaterThan(previousCount);
  }

  /** Pairing the alarm pairs its server too. */
  async setUpAlarm(server, playerName) {
    await this.signIn(playerName);
    await this.pairDevice(server, server.alarmKey);
  }

  async signOut() {
    await this.openTab('Account');
    await this.pressRow('Sign out');
    await this.confirmSheet('Sign out');
    await expect(this.getButton('Sign in')).toBeVisible();
  }

  async openDevices(server) {
    await this.pressRow(server.name);
    await this.pressRow('Devices');
  }

  /** Returns the entries that History lists under the filter `typeLabel`. */
  async openHistory(typeLabel) {
    await this.openTab('History');
    await this.chooseOption(typeLabel);
    return this.frame.getByRole('listitem');
  }

  /** Leaves the app on the Alerts tab. */
  async copyWebhookUrl() {
    await this.openTab('Alerts');
    await this.pressRow('Alert link');
    await this.pressButton('Copy link');
    await this.pressButton('Back');
    return (await this.getPhoneOutput()).clipboardText;
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Returns the signed-in user's IDs and tokens. */
  getUser() {
    return this.frame.evaluate(() => window.preview.app.session.user);
  }

  /** Returns the records, the keychain and the names of the image caches. */
  readStorage() {
    return this.frame.evaluate(async () => ({
      items: { ...localStorage },
      cacheNames: await caches.keys(),
    }));
  }

  updatePhone(settings) {
    return this.frame.evaluate(
      (changes) => window.preview.phone.updateSettings(changes),
      settings,
    );
  }

  getPhoneOutput() {
    return this.frame.evaluate(() => window.preview.phone.output);
  }

  /** Returns every notification since the app was launched. */
  getNotifications() {
    return this.frame.evaluate(
      () => window.preview.phone.notifier.displayedNotifications,
    );
  }

  async getNotificationTitles() {
    return (await this.getNotifications()).map(({ title }) => title);
  }

  async expectNotifications(expectedTitles, options) {
    await expect
      .poll(() => this.getNotificationTitles(), options)
      .toEqual(expectedTitles);
  }

  async expectRinging(isExpected) {
    await expect
      .poll(async () => (await this.getPhoneOutput()).playback !== null)
      .toBe(isExpected);
  }

  async expectState(stateLabel) {
    await expect(this.getText(stateLabel, { exact: true })).toBeVisible();
  }

  async expectLiveAlarmToRing(server) {
    await this.simulator.expectAlarmSubscribers(server, 1);
    await this.simulator.triggerLiveAlarm(server);
    await this.expectRinging(true);
  }
}
