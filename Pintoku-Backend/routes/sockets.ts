import {authenticateToken} from '../services/accounts/sessions';
import type {Context} from '../services/context';
import {parseBearerToken} from './EndpointRouter';
import {reportError} from './errors';

/** Admits a socket with a valid token to the rooms of its account and its session. */
export function authenticateSockets(context: Context): void {
  context.sockets.use(async (socket, next) => {
    const {auth, headers} = socket.handshake;
    try {
      const session = await authenticateToken(
        context,
        typeof auth.token === 'string'
          ? auth.token
          : parseBearerToken(headers.authorization),
      );
      await socket.join([session.accountId, session.id]);
      next();
    } catch (error) {
      next(new Error(reportError(context, error).code));
    }
  });
}
