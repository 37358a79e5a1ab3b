import AxeBuilder from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';
import {drawWorkbookPhoto} from '../../dev/workbookPhoto';
import type {AccountSeed} from '../../Pintoku-Backend/dev/seed/accounts';
import type {DevControls} from '../../Pintoku-Backend/dev/startDevBackend';
import {TOKEN_STORAGE_KEY} from '../../Pintoku-Client/dev/browser/tokenStorageKey';

export type Account = Awaited<ReturnType<DevControls['seedAccount']>>;

/** Operates the app as a user does. Names that it knows match every grade's wording. */
export class AppDriver {
  readonly apiUrl: string;

  constructor(
    private readonly page: Page,
    private readonly backend: DevControls,
    private readonly apiPort: number,
  ) {
    this.apiUrl = `http://${new URL(process.env.E2E_APP_URL!).hostname}:${apiPort}`;
  }

  /** Starts the app on a new device, signed in when `account` is given. */
  async open(account?: Account): Promise<void> {
    if (account) {
      // Only on the first load, so that a reload shows what the app itself stored.
      await this.page.addInitScript(
        `if (window === top && !sessionStorage.hasStarted) {
          sessionStorage.hasStarted = true;
          localStorage.setItem('${TOKEN_STORAGE_KEY}', '${account.token}');
        }`,
      );
    }
    // Recorded in the page, since a short narration can end between two polls.
    await this.page.addInitScript(
      "addEventListener('timeupdate', ({target}) => (window.hasPlayedAudio ||= target.currentTime > 0), true)",
    );
    await this.page.goto(
      new URL(`/?apiPort=${this.apiPort}`, process.env.E2E_APP_URL).href,
    );
  }

  /** Opens Home for a new account; the default is a free plan at E2. */
  async openNewAccount(seed: AccountSeed = {}): Promise<Account> {
    const account = await this.backend.seedAccount(seed);
    await this.open(account);
    return account;
  }

  /** Opens Home for a new account with one ready explanation; the default is 8+5. */
  async openWithExplanation(
    seed: AccountSeed &
      Partial<Parameters<DevControls['seedExplanation']>[0]> = {},
  ) {
    const account = await this.backend.seedAccount(seed);
    const explanation = await this.backend.seedExplanation({
      ...seed,
      ...account,
    });
    await this.open(account);
    return {account, ...explanation};
  }

  /** Calls the API as another device of `account` would, and returns the JSON body. */
  async callApi(account: Account, method: string, path: string, body?: object) {
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${account.token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    return response.json();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', {name, exact: true});
  }

  /** Text on the top screen, written without its ruby. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({visible: true}).last();
  }

  getHistoryRows(): Locator {
    return this.page.getByTestId('history-row').filter({visible: true});
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  selectOption(name: string | RegExp): Promise<void> {
    return this.page.getByRole('radio', {name, exact: true}).click();
  }

  fillField(label: string | RegExp, text: string): Promise<void> {
    return this.page
      .getByRole('textbox', {name: label, exact: true})
      .fill(text);
  }

  /** Drags with the pointer from the centre of `target`, by an offset in px. */
  async dragBy(
    target: Locator,
    offsetX: number,
    offsetY: number,
  ): Promise<void> {
    await target.hover();
    const {x, y, width, height} = (await target.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(
      x + width / 2 + offsetX,
      y + height / 2 + offsetY,
      {steps: 8},
    );
    await this.page.mouse.up();
  }

  /** From Home to Crop, through the photo library. Lines of markup are drawn as a workbook page. */
  async pickPhoto(photo: Buffer | string[]): Promise<void> {
    const buffer = Array.isArray(photo)
      ? await drawWorkbookPhoto(this.page.context(), photo)
      : photo;
    await this.pressButton(/^(問題を ?[と撮]る|とりなおす|撮り直す)$/);
    // The camera is denied unless a test grants it, and the screen changes when that is known.
    await expect(this.getHeading(/^カメラが/)).toBeVisible();
    await this.pressButton(/^アルバムから/);
    await this.page
      .locator('input[type=file]')
      .setInputFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
  }

  async sendPhoto(photo: Buffer | string[]): Promise<void> {
    await this.pickPhoto(photo);
    await this.pressButton(/^(おくる|送信)$/);
  }

  async passParentGate(password: string): Promise<void> {
    await this.fillField('パスワード', password);
    await this.pressButton('確認して進む');
  }

  /** Waits until the app has connected and stored an explanation for offline use. */
  async waitUntilCached(): Promise<void> {
    await this.page.waitForFunction(
      `localStorage['pintoku/account/state']?.includes('"isComplete":true')`,
    );
  }

  async waitUntilAudioPlays(): Promise<void> {
    await this.page.waitForFunction('window.hasPlayedAudio');
  }

  async expectAccessible(): Promise<void> {
    const {violations} = await new AxeBuilder({page: this.page})
      .setLegacyMode()
      .options({resultTypes: ['violations']})
      .analyze();
    expect(
      violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) =>
          nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
        ),
    ).toEqual([]);
  }
}
