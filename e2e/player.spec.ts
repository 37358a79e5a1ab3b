import {expect, test} from './support/fixtures';

test('narration follows the controls, the captions and quiet mode', async ({
  app,
  lesson,
  page,
}) => {
  const {account, explanationId} = await lesson.openNewExplanation({
    isNarrated: true,
  });
  const {explanation} = await app.callApi(
    account,
    'GET',
    `/explanations/${explanationId}`,
  );
  const {narrationSegments} = explanation.slides[0];
  const sentences = lesson.document.getByRole('region').getByRole('button');
  await expect(sentences).toHaveCount(narrationSegments.length);

  await test.step('it plays to the end by itself', async () => {
    await lesson.audio.evaluateAll(elements =>
      elements.forEach(audio => (audio.playbackRate = 8)),
    );
    await expect(app.getButton('きく')).toBeVisible();
    await expect(lesson.audio).toHaveCount(0);
  });

  // From here on the audio loops, so that no step races against its end.
  await page.evaluate(`window.startTimes = [];
    addEventListener('playing', ({target}) => { target.loop = true; startTimes.push(target.currentTime); }, true)`);

  await test.step('a tapped sentence plays from its start, at the chosen speed', async () => {
    await app.pressButton('はやさ ×1');
    await sentences.last().click();
    await expect(sentences.last()).toHaveAttribute('aria-current', 'true');
    await expect(lesson.audio).toHaveJSProperty('playbackRate', 1.25);
    await expect
      .poll(() => page.evaluate('startTimes[0]'))
      .toBeGreaterThan(narrationSegments.at(-1).startSec - 0.05);
  });

  await test.step('the highlight follows a replay; pausing and leaving stop it', async () => {
    await app.pressButton('もういちど きく');
    await expect(sentences.last()).toHaveAttribute('aria-current', 'true');
    await app.pressButton('とめる');
    await expect(lesson.audio).toHaveJSProperty('paused', true);
    await app.pressButton('きく');
    await expect(lesson.audio).toHaveJSProperty('paused', false);
    await app.pressButton('しつもん');
    await expect(lesson.audio).toHaveJSProperty('paused', true);
    await app.pressButton('もどる');
  });

  await test.step('quiet mode shows the narration, and is remembered', async () => {
    await app.pressButton('メニュー');
    await app.pressButton(/^しずかモード/);
    await expect(lesson.audio).toHaveCount(0);
    await page.reload();
    await lesson.openNewestExplanation();
    await expect(app.getButton('こえを だす')).toBeVisible();
    await expect(lesson.document.getByRole('region')).toContainText('いくつ');
    await expect(lesson.audio).toHaveCount(0);
  });
});

test('the □ takes an answer from the keypad, in a document that never reloads', async ({
  app,
  lesson,
  page,
}) => {
  await page.emulateMedia({colorScheme: 'dark'});
  const {account, explanationId, slideCount} =
    await lesson.openNewExplanation();
  const documentRoot = lesson.document.locator('html');
  await documentRoot.evaluate(element =>
    element.setAttribute('data-first-load', 'true'),
  );

  await lesson.showNextSlides(slideCount - 2);
  await lesson.getDocumentButton('じぶんで こたえる').click();
  await lesson.submitAnswer('3');
  await expect(lesson.getFeedback('incorrect')).toContainText('10の まとまり');
  await app.expectAccessible();
  await lesson.submitAnswer('⌫13');
  await expect(lesson.getFeedback('correct')).toBeVisible();
  await lesson.showNextSlides(1);

  await expect(lesson.slide).toContainText('たしかめ');
  await expect(documentRoot).toHaveAttribute('data-first-load', 'true');
  await app.expectAccessible();
  const {explanation} = await app.callApi(
    account,
    'GET',
    `/explanations/${explanationId}`,
  );
  expect(explanation.isBlankSolved).toBe(true);
});

test.describe('on a small touch screen', () => {
  test.use({hasTouch: true, viewport: {width: 320, height: 568}});

  test('every slide fits without scrolling, and the menu has the speed', async ({
    app,
    lesson,
    page,
  }) => {
    const {slideCount} = await lesson.openNewExplanation();
    const getOverflowHeight = () =>
      lesson.slide
        .locator('.slideScroller')
        .evaluate(
          ({scrollHeight, clientHeight}) => scrollHeight - clientHeight,
        );
    await expect.poll(getOverflowHeight).toBe(0);
    for (let slideIndex = 1; slideIndex < slideCount; slideIndex++) {
      await lesson.showNextSlides(1);
      await expect.poll(getOverflowHeight).toBe(0);
    }
    await app.expectAccessible();

    await app.pressButton('メニュー');
    await app.pressButton('はやさ ×1');
    await expect(app.getButton('はやさ ×1.25')).toBeVisible();
    await page.touchscreen.tap(5, 280);
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('a slide without audio has a notice, turns by touch and can be reported', async ({
    app,
    lesson,
    page,
    context,
  }) => {
    await context.route(/\.mp3$|\/audio/, route =>
      route.fulfill({
        status: 404,
        headers: {'Access-Control-Allow-Origin': '*'},
      }),
    );
    await lesson.openNewExplanation();
    await expect(lesson.slide).toContainText('この スライドは こえが でないよ');
    await expect(app.getButton('きく')).toBeDisabled();

    const devTools = await context.newCDPSession(page);
    for (const x of [260, 220, 180, 140, 100]) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: x === 260 ? 'touchStart' : 'touchMove',
        touchPoints: [{x, y: 280}],
      });
    }
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await expect(lesson.badge).toHaveText('ヒント 2');

    await app.pressButton('メニュー');
    await app.pressButton('おかしい ところを しらせる');
    await app.pressButton('わかりにくい');
    await expect(page.getByRole('status')).toContainText('ありがとう');
  });
});
