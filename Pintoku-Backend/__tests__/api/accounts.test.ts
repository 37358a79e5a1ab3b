import {countBy, identity, range} from 'es-toolkit';
import {waitUntil} from '../../test/waitUntil';
import {backend, user} from './setUpBackend';

const SIGN_UP = {
  email: 'parent@example.com',
  password: 'secret123',
  consent: true,
};

async function signInAgain() {
  const {email, password} = user;
  const {token} = await backend.anonymous.call('signIn', {email, password});
  return backend.createClient(token);
}

describe('sign-up', () => {
  it('records consent and starts on the free plan', async () => {
    const {token, account} = await backend.anonymous.call('signUp', SIGN_UP);

    expect(account).toEqual({
      id: expect.any(String),
      email: 'parent@example.com',
      consentAt: expect.stringMatching(/^2027-06-10T03:0/),
      consentVersion: '1',
      createdAt: account.consentAt,
      orgId: null,
      deletedAt: null,
    });
    expect(await backend.createClient(token).call('getAccount')).toMatchObject({
      profiles: [],
      entitlement: {
        plan: 'free',
        period: 'none',
        monthlyQuota: 5,
        status: 'active',
      },
      usage: {yearMonth: '2027-06', used: 0},
    });
  });

  it('stores the password with Argon2id and tokens only as hashes', async () => {
    await user.openParentGate();

    expect(
      backend.findStoredTexts([
        user.password,
        user.token,
        user.parentToken,
        '$argon2id$',
      ]),
    ).toEqual(['$argon2id$']);
  });

  it('refuses missing consent, a weak password and a malformed email', async () => {
    for (const fields of [
      {consent: false},
      {consent: undefined},
      {password: 'abc1234'},
      {password: 'onlyletters'},
      {password: '1234567890'},
      {email: 'parent'},
    ]) {
      expect(
        await backend.anonymous.getCode('signUp', {...SIGN_UP, ...fields}),
      ).toBe('VALIDATION_FAILED');
    }
  });

  it('treats full-width, upper-case and spaced input as the same credentials', async () => {
    await backend.anonymous.call('signUp', SIGN_UP);
    const typed = {
      email: '　Ｐａｒｅｎｔ＠Example。com ',
      password: 'ｓｅｃｒｅｔ１２３',
    };

    expect(await backend.anonymous.getCode('signIn', typed)).toBe('OK');
    expect(
      await backend.anonymous.getCode('signUp', {...SIGN_UP, ...typed}),
    ).toBe('EMAIL_TAKEN');
  });

  it('creates one account for concurrent requests with one email', async () => {
    const codes = await Promise.all(
      range(4).map(() => backend.anonymous.getCode('signUp', SIGN_UP)),
    );

    expect(countBy(codes, identity)).toEqual({OK: 1, EMAIL_TAKEN: 3});
  });
});

describe('sessions', () => {
  it('returns BAD_PASSWORD for a wrong password and for an unknown email', async () => {
    for (const email of [user.email, 'nobody@example.com']) {
      expect(
        await backend.anonymous.getCode('signIn', {
          email,
          password: 'wrong1234',
        }),
      ).toBe('BAD_PASSWORD');
    }
  });

  it('limits parallel password guesses for one email only', async () => {
    const other = await backend.createUser();
    const codes = await Promise.all(
      range(14).map(index =>
        backend.anonymous.getCode('signIn', {
          email: user.email,
          password: `guess${index}`,
        }),
      ),
    );
    const refusal = await backend.anonymous.sendRequest('signIn', {
      email: user.email,
      password: user.password,
    });

    expect(countBy(codes, identity)).toEqual({
      BAD_PASSWORD: 10,
      RATE_LIMITED: 4,
    });
    expect(Number(refusal.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect(
      await backend.anonymous.getCode('signIn', {
        email: other.email,
        password: other.password,
      }),
    ).toBe('OK');
  });

  it('ends only the current session and its socket at sign-out', async () => {
    const otherDevice = await signInAgain();
    const {socket} = await backend.connectSocket(user.token);
    await user.call('signOut');

    await waitUntil(() => socket.disconnected);
    expect(await user.getCode('getAccount')).toBe('UNAUTHORIZED');
    expect(await otherDevice.getCode('getAccount')).toBe('OK');
    await expect(backend.connectSocket(user.token)).rejects.toThrow(
      'UNAUTHORIZED',
    );
  });

  it('expires a session after 400 idle days and extends one in use', async () => {
    const idleDevice = await signInAgain();
    backend.clock.advanceDays(300);
    await user.call('getAccount');
    backend.clock.advanceDays(101);

    expect(await user.getCode('getAccount')).toBe('OK');
    expect(await idleDevice.getCode('getAccount')).toBe('UNAUTHORIZED');
  });

  it('ends the other sessions at a password change', async () => {
    const otherDevice = await signInAgain();
    const {socket} = await backend.connectSocket(otherDevice.token);
    const newPassword = 'changed456';

    expect(
      await user.getCode('changePassword', {
        currentPassword: 'wrong1234',
        newPassword,
      }),
    ).toBe('BAD_PASSWORD');
    await user.call('changePassword', {
      currentPassword: user.password,
      newPassword,
    });

    await waitUntil(() => socket.disconnected);
    expect(await otherDevice.getCode('getAccount')).toBe('UNAUTHORIZED');
    expect(
      await user.getCode('verifyPassword', {password: user.password}),
    ).toBe('BAD_PASSWORD');
    expect(await user.getCode('verifyPassword', {password: newPassword})).toBe(
      'OK',
    );
  });
});

describe('parent gate', () => {
  it('accepts a parent token for 15 minutes and in its own session only', async () => {
    const otherDevice = await signInAgain();
    await user.openParentGate();
    otherDevice.parentToken = user.parentToken;

    expect(await user.getCode('exportAccount')).toBe('OK');
    expect(await otherDevice.getCode('exportAccount')).toBe(
      'PARENT_GATE_REQUIRED',
    );
    backend.clock.advanceDays(16 / (24 * 60));
    expect(await user.getCode('exportAccount')).toBe('PARENT_GATE_REQUIRED');
  });

  it("limits a child's guesses without blocking the parent's sign-in", async () => {
    await Promise.all(
      range(10).map(() => user.getCode('verifyPassword', {password: 'guess'})),
    );

    expect(
      await user.getCode('verifyPassword', {password: user.password}),
    ).toBe('RATE_LIMITED');
    expect(await (await signInAgain()).getCode('getAccount')).toBe('OK');
  });
});

describe('password reset', () => {
  async function requestReset() {
    const {email} = user;
    await backend.anonymous.call('requestPasswordReset', {email});
    return {
      email,
      code: backend.standIns.resetCodes.get(email),
      newPassword: 'changed456',
    };
  }

  it('accepts the mailed code once, typed in full width, and ends every session', async () => {
    const reset = await requestReset();
    const code = [...reset.code]
      .map(digit => '０１２３４５６７８９'[digit])
      .join(' ');
    const codes = await Promise.all(
      range(2).map(() =>
        backend.anonymous.getCode('resetPassword', {...reset, code}),
      ),
    );

    expect(codes.sort()).toEqual(['INVALID_CODE', 'OK']);
    expect(await user.getCode('getAccount')).toBe('UNAUTHORIZED');
    expect(
      await backend.anonymous.getCode('signIn', {
        email: user.email,
        password: reset.newPassword,
      }),
    ).toBe('OK');
  });

  it('refuses an expired code', async () => {
    const reset = await requestReset();
    backend.clock.advanceDays(1 / 24);

    expect(await backend.anonymous.getCode('resetPassword', reset)).toBe(
      'INVALID_CODE',
    );
  });

  it('refuses even the right code after ten wrong ones', async () => {
    const reset = await requestReset();
    await Promise.all(
      range(10).map(() =>
        backend.anonymous.getCode('resetPassword', {...reset, code: 'wrong'}),
      ),
    );

    expect(await backend.anonymous.getCode('resetPassword', reset)).toBe(
      'RATE_LIMITED',
    );
  });

  it('succeeds without mail for an unknown email', async () => {
    await backend.anonymous.call('requestPasswordReset', {
      email: 'nobody@example.com',
    });

    expect(backend.standIns.resetCodes.size).toBe(0);
  });

  it('reports a missing or failing mail transport, and logs no address', async () => {
    const {email} = user;
    await backend.start({mailer: undefined});
    expect(await user.getCode('requestPasswordReset', {email})).toBe(
      'MAIL_UNAVAILABLE',
    );

    await backend.start({
      mailer: {
        sendMail: ({to}) => Promise.reject(new Error(`550 <${to}> rejected`)),
      },
    });
    expect(await user.getCode('requestPasswordReset', {email})).toBe(
      'SERVICE_UNAVAILABLE',
    );
    expect(backend.logLines.join()).toContain('550 <[removed]> rejected');
  });
});

describe('profiles', () => {
  it('defaults the furigana mode by grade', async () => {
    await user.openParentGate();
    for (const [grade, furiganaMode] of [
      ['E6', 'all'],
      ['J1', 'difficult'],
    ]) {
      const {profile} = await user.call('createProfile', {
        nickname: ' そら ',
        grade,
      });
      expect(profile).toMatchObject({nickname: 'そら', grade, furiganaMode});
    }
  });

  it('counts a nickname in code points', async () => {
    const renameProfile = nickname =>
      user.getCode('updateProfile', {id: user.profileId, nickname});

    expect(await renameProfile('𠮷'.repeat(20))).toBe('OK');
    expect(await renameProfile('あ'.repeat(21))).toBe('VALIDATION_FAILED');
    expect(await renameProfile('　')).toBe('VALIDATION_FAILED');
  });

  it('needs the parent gate for a sibling and stops at four', async () => {
    const sibling = {nickname: 'そら', grade: 'E4'};
    expect(await user.getCode('createProfile', sibling)).toBe(
      'PARENT_GATE_REQUIRED',
    );

    await user.openParentGate();
    const codes = await Promise.all(
      range(5).map(() => user.getCode('createProfile', sibling)),
    );
    expect(countBy(codes, identity)).toEqual({OK: 3, PROFILE_LIMIT_REACHED: 2});
  });

  it('offers the next grade from 1 April in Japan, once', async () => {
    const pupil = await backend.createUser({grade: 'E6'});
    const graduate = await backend.createUser({grade: 'J3'});
    const getOffer = async client =>
      (await client.call('getAccount')).profiles[0].offeredGrade;
    const answerOffer = async (client, isAccepted) =>
      (
        await client.call('answerGradeOffer', {
          id: client.profileId,
          isAccepted,
        })
      ).profile;

    backend.clock.setTime('2028-03-31T23:50:00+09:00');
    expect(await getOffer(pupil)).toBeNull();
    backend.clock.setTime('2028-04-01T00:00:00+09:00');
    expect(await getOffer(pupil)).toBe('J1');
    expect(await getOffer(graduate)).toBeNull();

    await answerOffer(pupil, true);
    expect(await answerOffer(pupil, true)).toMatchObject({
      grade: 'J1',
      furiganaMode: 'difficult',
      offeredGrade: null,
    });
    expect(await answerOffer(user, false)).toMatchObject({
      grade: 'E2',
      offeredGrade: null,
    });
  });
});
