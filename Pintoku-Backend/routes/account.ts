import {ENDPOINTS} from '@pintoku/common';
import type {Router} from 'express';
import {getAccount} from '../services/accounts/accounts';
import {redeemInviteCode} from '../services/accounts/invites';
import {listProfiles} from '../services/accounts/profiles';
import type {Context} from '../services/context';
import {deleteAccount} from '../services/deletion';
import {getEntitlement} from '../services/entitlements';
import {createExportToken} from '../services/family/dataExport';
import {registerPushDevice} from '../services/push/notifications';
import {getUsage} from '../services/quota';
import {EndpointRouter} from './EndpointRouter';

export function createAccountRouter(context: Context): Router {
  return new EndpointRouter(context)
    .addRoute(ENDPOINTS.getAccount, async ({accountId}) => ({
      account: await getAccount(context, accountId),
      profiles: await listProfiles(context, accountId),
      entitlement: await getEntitlement(context, accountId),
      usage: await getUsage(context, accountId),
    }))
    .addRoute(ENDPOINTS.deleteAccount, ({accountId}) =>
      deleteAccount(context, accountId),
    )
    .addRoute(ENDPOINTS.exportAccount, async ({accountId}) => ({
      url: `/exports/${await createExportToken(context, accountId)}`,
    }))
    .addRoute(
      ENDPOINTS.redeemInviteCode,
      async ({accountId, input, address}) => {
        await redeemInviteCode(context, accountId, input.code, address);
        return {entitlement: await getEntitlement(context, accountId)};
      },
    )
    .addRoute(ENDPOINTS.registerPushDevice, ({session, input}) =>
      registerPushDevice(context, session, input.apnsToken),
    ).router;
}
