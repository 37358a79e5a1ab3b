import {countBy, identity, range} from 'es-toolkit';
import {backend, user} from './setUpBackend';

async function createOrganization(maxUses = 10) {
  const [{id}] = await backend.runAdmin(
    'organization create --name ひまわり塾 --monthly-quota 30',
  );
  const [{code}] = await backend.runAdmin(
    `code issue ${id} --max-uses ${maxUses} --days 10`,
  );
  return {id, code};
}

function signUpPupil(index, inviteCode) {
  return backend.anonymous.getCode('signUp', {
    email: `pupil${index}@example.com`,
    password: 'secret123',
    consent: true,
    inviteCode,
  });
}

async function getEntitlement(client) {
  return (await client.call('getAccount')).entitlement;
}

it("replaces the personal plan with the organization's, however the code is typed", async () => {
  const {id, code} = await createOrganization(1);
  const fullWidth = [...code.toLowerCase()]
    .map(character => String.fromCharCode(character.charCodeAt(0) + 0xfee0))
    .join('');

  for (const typed of [
    `　${fullWidth.slice(0, 4)}ー${fullWidth.slice(4)} `,
    code,
  ]) {
    const {entitlement} = await user.call('redeemInviteCode', {code: typed});
    expect(entitlement).toMatchObject({
      plan: 'org',
      monthlyQuota: 30,
      organizationName: 'ひまわり塾',
    });
  }
  expect((await user.call('getAccount')).account.orgId).toBe(id);
  expect(await backend.runAdmin(`code list ${id}`)).toMatchObject([{uses: 1}]);
});

it('admits exactly maxUses of 45 pupils who sign up at once from one address', async () => {
  const {id, code} = await createOrganization(40);
  const codes = await Promise.all(
    range(45).map(index => signUpPupil(index, code)),
  );

  expect(countBy(codes, identity)).toEqual({OK: 40, INVALID_CODE: 5});
  expect(await backend.runAdmin('usage')).toMatchObject([
    {orgId: null, accountCount: 1},
    {orgId: id, accountCount: 40},
  ]);
});

it('refuses an unknown, revoked, deactivated or expired code, and creates no account', async () => {
  const [revoked, deactivated, expiring] = [
    await createOrganization(),
    await createOrganization(),
    await createOrganization(),
  ];
  await backend.runAdmin(`code revoke ${revoked.code}`);
  await backend.runAdmin(`organization deactivate ${deactivated.id}`);

  for (const code of ['NOSUCH12', 'あ', '', revoked.code, deactivated.code]) {
    expect(await user.getCode('redeemInviteCode', {code})).toBe('INVALID_CODE');
  }
  backend.clock.advanceDays(10);
  expect(await signUpPupil(1, expiring.code)).toBe('INVALID_CODE');
  expect(await signUpPupil(1, '')).toBe('OK');
});

it('limits guesses by account and by address', async () => {
  const codes = [];
  for (const index of range(11)) {
    codes.push(await user.getCode('redeemInviteCode', {code: `GUESS${index}`}));
  }
  for (const index of range(71)) {
    codes.push(await signUpPupil(index, `GUESS${index}`));
  }

  expect(
    codes.flatMap((code, index) => (code === 'RATE_LIMITED' ? [index] : [])),
  ).toEqual([10, 81]);
});

it('follows an edit, and falls back to the paid or free plan on deactivation', async () => {
  const {id, code} = await createOrganization();
  const subscriber = await backend.createUser({planId: 'standard_monthly'});
  await user.call('redeemInviteCode', {code});
  await subscriber.call('redeemInviteCode', {code});

  await backend.runAdmin(`organization edit ${id} --monthly-quota 8`);
  expect(await getEntitlement(subscriber)).toMatchObject({
    plan: 'org',
    monthlyQuota: 8,
    isAutoRenewing: true,
  });

  await backend.runAdmin(`organization deactivate ${id}`);
  expect(await getEntitlement(subscriber)).toMatchObject({
    plan: 'standard',
    monthlyQuota: 50,
  });
  expect(await getEntitlement(user)).toMatchObject({
    plan: 'free',
    monthlyQuota: 5,
  });
});

it('prints usage by member, and keeps a removed member from rejoining with the same code', async () => {
  const {id, code} = await createOrganization();
  await user.call('redeemInviteCode', {code});
  await user.explainProblem();
  expect(await backend.runAdmin(`usage ${id}`)).toEqual([
    {email: user.email, used: 1},
  ]);
  expect(await backend.runAdmin(`usage ${id} --month 2027-05`)).toEqual([
    {email: user.email, used: 0},
  ]);

  await backend.runAdmin(`organization remove-member ${id} ${user.email}`);
  expect((await getEntitlement(user)).plan).toBe('free');
  expect(await user.getCode('redeemInviteCode', {code})).toBe('INVALID_CODE');
});

it('names an organization that does not exist', async () => {
  await expect(
    backend.runAdmin('code issue missing --max-uses 1'),
  ).rejects.toThrow('organization missing does not exist');
});
