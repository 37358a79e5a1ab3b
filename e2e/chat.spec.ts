import {expect, test} from './support/fixtures';

test('chat answers a tapped question, reads it aloud and keeps typed text as text', async ({
  app,
  lesson,
  page,
  context,
}) => {
  await lesson.openNewExplanation();
  await app.pressButton('しつもん');
  await lesson.document.locator('.suggestions button').first().click();
  await expect(lesson.getBubbles('tutor')).toHaveCount(2);
  await expect(app.getText('あと 29かい きけるよ')).toBeVisible();
  await app.expectAccessible();

  await test.step('a reply is read aloud', async () => {
    await page.evaluate(
      "addEventListener('playing', () => (window.hasPlayed = true), true)",
    );
    await lesson.getDocumentButton('よみあげる').click();
    await expect.poll(() => page.evaluate('window.hasPlayed')).toBe(true);
  });

  await test.step('Enter during Japanese composition does not send', async () => {
    const devTools = await context.newCDPSession(page);
    await lesson.chatInput.focus();
    await devTools.send('Input.imeSetComposition', {
      text: 'なんで',
      selectionStart: 3,
      selectionEnd: 3,
    });
    await devTools.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Enter',
      windowsVirtualKeyCode: 229,
    });
    await expect(lesson.chatInput).toHaveValue('なんで');
  });

  await test.step('text past the limit is kept, and cannot be sent', async () => {
    await lesson.chatInput.fill('あ'.repeat(501));
    await expect(app.getText(/ながすぎるよ/)).toBeVisible();
    await expect(app.getButton('おくる')).toBeDisabled();
  });

  await test.step('a message whose response was lost counts once when it is sent again', async () => {
    const text = '<b>$x$</b>';
    await page.route(
      '**/chat',
      async route => {
        await route.fetch();
        await route.fulfill({
          status: 502,
          headers: {'Access-Control-Allow-Origin': '*'},
        });
      },
      {times: 1},
    );
    await lesson.chatInput.fill(text);
    await app.pressButton('おくる');
    await expect(lesson.getDocumentButton('やめる')).toBeVisible();
    await lesson.chatInput.fill('つぎの しつもん');
    await expect(app.getButton('おくる')).toBeDisabled();
    await lesson.getDocumentButton('もういちど').click();
    await expect(lesson.getBubbles('tutor')).toHaveCount(3);
    await expect(lesson.getBubbles('child').last()).toHaveText(text);
    await expect(app.getText('あと 28かい きけるよ')).toBeVisible();
    await expect(app.getButton('おくる')).toBeEnabled();
  });

  await context.setOffline(true);
  await expect(lesson.chatInput).toBeDisabled();
  await expect(lesson.document.locator('.suggestions button')).toHaveCount(0);
});
