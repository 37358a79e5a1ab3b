import {runMaintenance} from '../../services/maintenance';
import {MockStoreServer, signApplePayload} from '../../test/MockStoreServer';
import {backend, user} from './setUpBackend';

const JULY_10 = '2027-07-10T03:00:00.000Z';
const AUGUST_10 = '2027-08-10T03:00:00.000Z';
const AUGUST_26 = '2027-08-26T03:00:00.000Z';

let stores;

beforeEach(async () => {
  stores = await new MockStoreServer().start();
  await backend.start({storeClients: stores.createClients()});
  await user.openParentGate();
});

afterEach(() => stores.close());

function submitPurchase(store, receipt, client = user) {
  return client.getCode('submitPurchase', {store, receipt});
}

async function getEntitlement() {
  return (await user.call('getAccount')).entitlement;
}

async function getEntitlementAt(timestamp) {
  backend.clock.setTime(timestamp);
  await runMaintenance(backend.context);
  return getEntitlement();
}

async function postNotification(name, body) {
  const response = await backend.anonymous.fetchPath(
    `/billing/notifications/${name}`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  expect(response.status).toBe(200);
}

it('refuses purchases without store credentials', async () => {
  await backend.start({storeClients: {}});

  expect(await submitPurchase('appStore', '1000')).toBe('BILLING_UNAVAILABLE');
});

describe('App Store', () => {
  function setSubscription({id = '1000', transaction = {}, ...fields} = {}) {
    stores.appleSubscriptions.set(id, {
      status: 1,
      ...fields,
      transaction: {
        productId: 'standard_monthly',
        expiresDate: Date.parse(JULY_10),
        ...transaction,
      },
    });
  }

  it('follows a purchase through renewal, grace and expiry', async () => {
    setSubscription();
    await submitPurchase('appStore', '1000');
    expect(await getEntitlement()).toMatchObject({
      plan: 'standard',
      period: 'month',
      monthlyQuota: 50,
      status: 'active',
      renewsAt: JULY_10,
    });

    const transaction = {expiresDate: Date.parse(AUGUST_10)};
    setSubscription({transaction});
    expect(await getEntitlementAt(JULY_10)).toMatchObject({
      status: 'active',
      renewsAt: AUGUST_10,
    });

    setSubscription({
      status: 4,
      transaction,
      renewal: {gracePeriodExpiresDate: Date.parse(AUGUST_26)},
    });
    expect(await getEntitlementAt('2027-08-20')).toMatchObject({
      status: 'grace',
      monthlyQuota: 50,
    });

    setSubscription({status: 3, transaction});
    expect(await getEntitlementAt(AUGUST_26)).toMatchObject({
      plan: 'free',
      status: 'expired',
      monthlyQuota: 5,
    });
  });

  it('ends the plan on a refund notification only when Apple confirms it', async () => {
    setSubscription();
    await submitPurchase('appStore', '1000');
    const signedTransactionInfo = await signApplePayload({
      originalTransactionId: '1000',
    });
    const signedPayload = await signApplePayload({
      notificationType: 'REFUND',
      data: {signedTransactionInfo},
    });

    await postNotification('app-store', {signedPayload});
    await postNotification('app-store', {signedPayload: 'malformed'});
    expect((await getEntitlement()).plan).toBe('standard');

    setSubscription({status: 5, transaction: {revocationDate: 1}});
    await postNotification('app-store', {signedPayload});
    expect((await getEntitlement()).plan).toBe('free');
  });

  it('grants a deferred purchase to its buyer on a notification alone', async () => {
    setSubscription({transaction: {appAccountToken: user.accountId}});
    const signedTransactionInfo = await signApplePayload({
      originalTransactionId: '1000',
    });

    await postNotification('app-store', {
      signedPayload: await signApplePayload({
        notificationType: 'SUBSCRIBED',
        data: {signedTransactionInfo},
      }),
    });

    expect((await getEntitlement()).plan).toBe('standard');
  });

  it('binds every transaction of a subscription to its buyer while that account exists', async () => {
    const other = await backend.createUser();
    await other.openParentGate();
    setSubscription({
      transaction: {appAccountToken: user.accountId.toUpperCase()},
    });
    setSubscription({id: '1001', transaction: {originalTransactionId: '1000'}});

    expect(await submitPurchase('appStore', '1000', other)).toBe(
      'PURCHASE_IN_USE',
    );
    expect(await submitPurchase('appStore', '1000')).toBe('OK');
    expect(await submitPurchase('appStore', '1001', other)).toBe(
      'PURCHASE_IN_USE',
    );
    await user.call('deleteAccount');
    expect(await submitPurchase('appStore', '1000', other)).toBe('OK');
  });

  it('refuses unknown, fake, foreign and test purchases', async () => {
    setSubscription({id: '1', transaction: {bundleId: 'com.other.app'}});
    setSubscription({id: '2', transaction: {productId: 'other_product'}});
    setSubscription({id: '3', transaction: {environment: 'Xcode'}});
    setSubscription({id: '4', host: 'Sandbox'});

    for (const receipt of ['1', '2', '3', '4', '5', 'fake:premium_monthly:1']) {
      expect([receipt, await submitPurchase('appStore', receipt)]).toEqual([
        receipt,
        'INVALID_PURCHASE',
      ]);
    }
    await backend.start({storeClients: stores.createClients(true)});
    expect(await submitPurchase('appStore', '3')).toBe('INVALID_PURCHASE');
    expect(await submitPurchase('appStore', '4')).toBe('OK');
  });

  it('keeps a renewing plan for one day while the store is down', async () => {
    setSubscription();
    await submitPurchase('appStore', '1000');
    stores.failingPathPattern = /inApps/;

    expect(await submitPurchase('appStore', '1000')).toBe(
      'SERVICE_UNAVAILABLE',
    );
    expect((await getEntitlementAt('2027-07-11T02:00:00Z')).plan).toBe(
      'standard',
    );
    expect((await getEntitlementAt('2027-07-11T04:00:00Z')).plan).toBe('free');
  });
});

describe('Google Play', () => {
  function setPurchase({
    token = 'token.1',
    state = 'ACTIVE',
    item = {},
    ...fields
  } = {}) {
    stores.playPurchases.set(token, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [
        {
          productId: 'premium_monthly',
          expiryTime: JULY_10,
          autoRenewingPlan: {autoRenewEnabled: true},
          ...item,
        },
      ],
      ...fields,
    });
  }

  function notifyPurchase(kind) {
    const data = btoa(JSON.stringify({[kind]: {purchaseToken: 'token.1'}}));
    return postNotification('google-play', {message: {data}});
  }

  it('grants the plan, and retries a failed acknowledgement within the hour', async () => {
    const getAcknowledgementState = () =>
      stores.playPurchases.get('token.1').acknowledgementState;
    setPurchase();
    stores.failingPathPattern = /acknowledge/;
    expect(await submitPurchase('googlePlay', 'token.1')).toBe('OK');
    expect(getAcknowledgementState()).toBe('ACKNOWLEDGEMENT_STATE_PENDING');

    stores.failingPathPattern = undefined;
    expect(await getEntitlementAt('2027-06-10T04:00:00Z')).toMatchObject({
      plan: 'premium',
      monthlyQuota: 200,
    });
    expect(getAcknowledgementState()).toBe(
      'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    );
  });

  it('follows notifications of grace, hold, recovery and refund', async () => {
    setPurchase();
    await submitPurchase('googlePlay', 'token.1');

    for (const [state, kind, status] of [
      ['IN_GRACE_PERIOD', 'subscriptionNotification', 'grace'],
      ['ON_HOLD', 'subscriptionNotification', 'expired'],
      ['ACTIVE', 'subscriptionNotification', 'active'],
      ['EXPIRED', 'voidedPurchaseNotification', 'expired'],
    ]) {
      setPurchase({state});
      await notifyPurchase(kind);
      expect([state, (await getEntitlement()).status]).toEqual([state, status]);
    }
  });

  it('serves a cancelled subscription until its period ends', async () => {
    setPurchase({state: 'CANCELED', item: {autoRenewingPlan: {}}});
    await submitPurchase('googlePlay', 'token.1');

    expect(await getEntitlement()).toMatchObject({
      plan: 'premium',
      isAutoRenewing: false,
    });
    backend.clock.setTime(JULY_10);
    expect((await getEntitlement()).plan).toBe('free');
  });

  it('ends the linked purchase on a plan change', async () => {
    setPurchase();
    setPurchase({
      token: 'token.2',
      linkedPurchaseToken: 'token.1',
      item: {productId: 'standard_yearly'},
    });
    await submitPurchase('googlePlay', 'token.1');
    await submitPurchase('googlePlay', 'token.2');

    expect(await getEntitlement()).toMatchObject({
      plan: 'standard',
      period: 'year',
      monthlyQuota: 50,
    });
  });

  it("refuses unknown, unpaid, test and another account's purchases", async () => {
    const {accountId} = await backend.createUser();
    setPurchase({
      token: 'unpaid',
      state: 'PENDING',
      item: {expiryTime: undefined},
    });
    setPurchase({token: 'test', testPurchase: {}});
    setPurchase({
      externalAccountIdentifiers: {obfuscatedExternalAccountId: accountId},
    });

    for (const receipt of ['unknown', 'unpaid', 'test']) {
      expect(await submitPurchase('googlePlay', receipt)).toBe(
        'INVALID_PURCHASE',
      );
    }
    expect(await submitPurchase('googlePlay', 'token.1')).toBe(
      'PURCHASE_IN_USE',
    );
  });
});
