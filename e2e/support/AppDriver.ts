import { expect } from '@playwright/test';

/** Operates one app as its player would. */
export class AppDriver {
  /** What the app logged as a warning or an error, and what it threw. */
  consoleProblems = [];

  constructor(page, { backend, simulator }) {
    this.page = page;
    this.simulator = simulator;
    this.url = `${process.env.PREVIEW_URL}?backendUrl=${backend.url}&companionUrl=${simulator.url}`;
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
  async launch() {
    await this.page.goto(this.url);
    // Tests read notifications from the fake phone, and this one covers buttons.
    await this.page.addStyleTag({ content: '.heads-up { display: none }' });
  }

  getText(text, options) {
    return this.page.getByText(text, options).filter({ visible: true });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getSwitch(name) {
    return this.page.getByRole('switch', { name, exact: true });
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  /** Presses the row or card that has `title` among its texts. */
  async pressRow(title) {
    const has = this.page.getByText(title, { exact: true });
    await this.page.getByRole('button').filter({ has }).click();
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async completeSteamLogin(playerName) {
    await this.pressButton('Continue to Steam');
    const loginPage = this.page.frameLocator('[title="Login page"]');
    await loginPage.getByText('Continue', { exact: true }).click();
    await loginPage.getByText(`Sign in as ${playerName}`).click();
  }

  async signIn(playerName = 'Rook') {
    await this.pressButton('Sign in');
    await this.completeSteamLogin(playerName);
    await expect(this.page.getByRole('tab', { name: 'Servers' })).toBeVisible();
  }

  async continueWithoutSteam() {
    await this.pressButton('Sign in');
    await this.pressButton('Continue without Steam');
    await expect(this.page.getByRole('tab', { name: 'Servers' })).toBeVisible();
  }

  async acceptPairing() {
    await this.pressButton('Accept');
    await expect(this.getButton('Accept')).toBeHidden();
  }

  /** The simulator pairs for the player who signed in last. */
  async pairServer(server) {
    await this.simulator.controlServer(server, 'pair');
    await this.acceptPairing();
  }

  /** Returns once the device's live connection has subscribed to it. */
  async pairDevice(server, deviceKey) {
    const getCount = () => this.simulator.getSubscriberCount(server, deviceKey);
    const previousCount = await getCount();
    await this.simulator.controlDevice(server, deviceKey, 'pair');
    await this.acceptPairing();
    await expect.poll(getCount).toBeGreaterThan(previousCount);
  }

  async setUpAlarm(server, playerName) {
    await this.signIn(playerName);
    await this.pairServer(server);
    await this.pairDevice(server, server.alarmKey);
  }

  updatePhone(settings) {
    return this.page.evaluate(
      (changes) => window.preview.phone.updateSettings(changes),
      settings,
    );
  }

  getPhoneOutput() {
    return this.page.evaluate(() => window.preview.phone.output);
  }

  /** Returns every notification since the app was launched. */
  getNotifications() {
    return this.page.evaluate(
      () => window.preview.phone.notifier.displayedNotifications,
    );
  }
}
