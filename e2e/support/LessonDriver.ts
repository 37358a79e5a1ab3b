import {
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';
import type {Grade} from '@pintoku/common';
import type {DevControls} from '../../Pintoku-Backend/dev/startDevBackend';
import type {AppDriver} from './AppDriver';

interface LessonSeed {
  grade?: Grade;
  problemText?: string;
  isNarrated?: boolean;
}

const SWIPE_DISTANCE = 120;
const KEY_NAMES: Record<string, string | RegExp> = {
  '.': '小数点',
  '/': '分数',
  '+': /^(たす|プラス)$/,
  '-': /^(ひく|マイナス)$/,
  '±': 'プラスマイナス',
  '√': 'ルート',
  ',': 'コンマ',
  '→': '右へ',
  '⌫': /^1(もじ ?け|文字消)す$/,
};

/** Operates the screens that show the slide document: Player, Chat, Similar problems and Correction. */
export class LessonDriver {
  /** The top screen's web view. */
  readonly frame: Locator;
  readonly document: FrameLocator;
  /** 「ヒント 1」, 「ときかた 2」, 「こたえ」. */
  readonly badge: Locator;
  readonly slide: Locator;
  readonly field: Locator;
  /** It exists while narration plays or is paused. */
  readonly audio: Locator;
  readonly chatInput: Locator;

  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly backend: DevControls,
  ) {
    this.frame = page.locator('iframe').filter({visible: true});
    this.document = this.frame.contentFrame();
    this.badge = this.document.locator('.badge');
    this.slide = this.document.getByRole('article');
    this.field = this.document.getByRole('textbox');
    this.audio = page.locator('audio');
    this.chatInput = page.getByRole('textbox', {
      name: /^(ききたいことを|質問を)/,
    });
  }

  /** Opens the Player of a new account's only explanation; the default is 8+5 at E1, with silent audio. */
  async openNewExplanation({grade = 'E1', ...seed}: LessonSeed = {}) {
    const account = await this.backend.seedAccount({grade});
    const explanation = await this.backend.seedExplanation({
      accountId: account.accountId,
      ...seed,
    });
    await this.app.open(account);
    await this.openNewestExplanation();
    return {account, ...explanation};
  }

  /** From Home or History. */
  async openNewestExplanation(): Promise<void> {
    await this.app.getHistoryRows().first().click();
    await expect(this.badge).toHaveText('ヒント 1');
  }

  getDocumentButton(name: string | RegExp): Locator {
    return this.document.getByRole('button', {name, exact: true});
  }

  /** The answer slide's segment of the progress bar, which is disabled while locked. */
  getAnswerStep(): Locator {
    return this.app.getButton(/^(こたえ|答え)(（.*）)?$/);
  }

  getFeedback(
    kind: 'correct' | 'incorrect' | 'hint' | 'solution' | 'notice',
  ): Locator {
    return this.document.locator(`.feedback[data-kind=${kind}]`);
  }

  getBubbles(role: 'child' | 'tutor'): Locator {
    return this.document.locator(`[data-role=${role}] p`);
  }

  swipeSlide(direction: 'next' | 'previous'): Promise<void> {
    return this.app.dragBy(
      this.frame,
      direction === 'next' ? -SWIPE_DISTANCE : SWIPE_DISTANCE,
      0,
    );
  }

  async showNextSlides(count: number): Promise<void> {
    for (let turnCount = 0; turnCount < count; turnCount++) {
      const previousBadge = await this.badge.textContent();
      await this.app.pressButton(/^(つぎ|次)へ$/);
      await expect(this.badge).not.toHaveText(previousBadge!);
    }
  }

  async showAnswerSlide(): Promise<void> {
    while ((await this.slide.getAttribute('data-step')) !== 'answer') {
      await this.showNextSlides(1);
    }
  }

  /** Presses one keypad key for each character; `/` is the fraction key. */
  async pressKeys(keys: string): Promise<void> {
    for (const key of keys) {
      await this.page
        .getByRole('group')
        .getByRole('button', {name: KEY_NAMES[key] ?? key, exact: true})
        .click();
    }
  }

  async submitAnswer(keys: string): Promise<void> {
    await this.pressKeys(keys);
    await this.app.pressButton(/^(こたえあ|答え合)わせ$/);
  }
}
