import {expect, test} from './support/fixtures';

test('a long history is paged, virtualized, searched and filtered', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.seedAccount({grade: 'J3'});
  await backend.seedExplanation({
    ...account,
    problemText: '2/3+1/4',
    daysAgo: 400,
  });
  await backend.seedHistory({...account, count: 120});
  await app.open(account);
  await expect(app.getHistoryRows()).toHaveCount(5);
  await app.pressButton('すべて見る');
  const oldestRow = page.getByLabel(/3分の2＋4分の1/);
  await expect(async () => {
    await page
      .getByTestId('history-list')
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    expect(await oldestRow.count()).toBe(1);
  }).toPass({intervals: [100]});
  await expect.poll(() => app.getHistoryRows().count()).toBeLessThan(70);

  await app.fillField('単元を検索', 'ぶんすう');
  await expect(app.getHistoryRows()).toHaveCount(1);
  await expect(oldestRow).toBeVisible();
  await app.selectOption('小1');
  await app.pressButton('条件をクリア');
  await expect(app.getHeading('今日')).toBeVisible();
});

test('with the server unreachable the app starts signed in, and sends its changes later', async ({
  app,
  lesson,
  page,
}) => {
  const {account, explanationId} = await app.openWithExplanation();
  await app.waitUntilCached();
  await page.route(`${app.apiUrl}/**`, route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();
  await expect(app.getText('ネットに つながって いないよ')).toBeVisible();
  await app.pressButton('せってい');
  await app.selectOption('なし');
  await expect(page.getByTestId('ruby-reading')).toHaveCount(0);
  await app.pressButton('もどる');
  await lesson.openNewestExplanation();
  await lesson.showNextSlides(2);

  await page.reload();
  await expect(app.getButton('つなぎなおす')).toBeVisible();
  await page.unrouteAll();
  await expect
    .poll(() => app.callApi(account, 'GET', `/explanations/${explanationId}`))
    .toMatchObject({explanation: {maxViewedSlideIndex: 2}});
  await expect
    .poll(() => app.callApi(account, 'GET', '/account'))
    .toMatchObject({profiles: [{furiganaMode: 'none'}]});
  await expect(app.getButton('つなぎなおす')).toBeHidden();
});
