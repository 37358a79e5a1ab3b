import {
  PARENT_TOKEN_HEADER,
  type Endpoint,
  type ResponseOf,
} from '@pintoku/common';
import {Router, type Request, type Response} from 'express';
import type {z} from 'zod';
import {
  authenticateToken,
  requireParentToken,
  type Session,
} from '../services/accounts/sessions';
import type {Context} from '../services/context';
import {ApiError} from '../utils/ApiError';

interface PublicCall<Target extends Endpoint> {
  input: z.output<Target['request']>;
  /** The path's `:id`. */
  id: string;
  /** The client's IP address. */
  address: string;
  request: Request;
  response: Response;
}

interface SignedInCall<Target extends Endpoint> extends PublicCall<Target> {
  session: Session;
  accountId: string;
  /** Empty when the header is missing; already checked when `access` is 'parent'. */
  parentToken: string;
}

type Call<Target extends Endpoint> = Target['access'] extends 'public'
  ? PublicCall<Target>
  : SignedInCall<Target>;

type Result<Target extends Endpoint> = string extends keyof ResponseOf<Target>
  ? void
  : ResponseOf<Target>;

export function parseBearerToken(authorizationHeader = ''): string {
  return /^Bearer +(\S+)$/i.exec(authorizationHeader)?.[1] ?? '';
}

export function authenticateRequest(context: Context, request: Request) {
  return authenticateToken(
    context,
    parseBearerToken(request.get('Authorization')),
  );
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value ?? {});
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new ApiError(
      'VALIDATION_FAILED',
      `${path.join('.') || 'body'}: ${message}`,
    );
  }
  return result.data;
}

/** An Express router whose routes take their path, access rule and validation from ENDPOINTS. */
export class EndpointRouter {
  readonly router = Router();

  constructor(private readonly context: Context) {}

  addRoute<Target extends Endpoint>(
    endpoint: Target,
    handleCall: (call: Call<Target>) => Promise<Result<Target>>,
  ): this {
    this.router[endpoint.method](endpoint.path, async (request, response) => {
      const call = {
        ...(await this.authorizeRequest(endpoint, request)),
        input: parseInput(
          endpoint.request,
          endpoint.method === 'get' ? request.query : request.body,
        ),
        id: request.params.id,
        address: request.ip,
        request,
        response,
      };
      const result = await handleCall(call as Call<Target>);
      response.json({success: true, ...result});
    });
    return this;
  }

  private async authorizeRequest({access}: Endpoint, request: Request) {
    if (access === 'public') {
      return {};
    }
    const session = await authenticateRequest(this.context, request);
    const parentToken = request.get(PARENT_TOKEN_HEADER) ?? '';
    if (access === 'parent') {
      await requireParentToken(this.context, session, parentToken);
    }
    return {session, accountId: session.accountId, parentToken};
  }
}
