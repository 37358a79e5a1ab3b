import {
  ENDPOINTS,
  ERROR_STATUSES,
  isUnfinished,
  PARENT_TOKEN_HEADER,
  type ErrorCode,
  type ResponseOf,
} from '@pintoku/common';
import sharp from 'sharp';
import {TEST_PASSWORD} from '../dev/seed/accounts';
import {waitUntil} from './waitUntil';

type EndpointName = keyof typeof ENDPOINTS;

/** The request's fields, with the path's `:id` as `id`. */
type CallInput = Record<string, unknown>;

export function createBlankImage(width = 64, height = 48) {
  return sharp({create: {width, height, channels: 3, background: 'white'}});
}

/** Calls the API over HTTP, as the app does. */
export class ApiClient {
  parentToken = '';

  constructor(
    public baseUrl: string,
    public token = '',
  ) {}

  fetchPath(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = {
      Authorization: `Bearer ${this.token}`,
      [PARENT_TOKEN_HEADER]: this.parentToken,
      ...init.headers,
    };
    return fetch(this.baseUrl + path, {...init, headers});
  }

  sendRequest(name: EndpointName, {id, ...fields}: CallInput = {}) {
    const {method, path: pattern} = ENDPOINTS[name];
    const path = pattern.replace(':id', encodeURIComponent(String(id)));
    if (method === 'get') {
      return this.fetchPath(
        `${path}?${new URLSearchParams(fields as Record<string, string>)}`,
      );
    }
    if (fields.image instanceof Blob) {
      const body = new FormData();
      body.set('image', fields.image, 'photo.jpg');
      return this.fetchPath(path, {method, body});
    }
    return this.fetchPath(path, {
      method: method.toUpperCase(),
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(fields),
    });
  }

  /** Rejects unless the call succeeds with a body that matches the endpoint's schema. */
  async call<Name extends EndpointName>(
    name: Name,
    input?: CallInput,
  ): Promise<ResponseOf<(typeof ENDPOINTS)[Name]>> {
    const body = JSON.parse(await (await this.sendRequest(name, input)).text());
    if (body.success !== true) {
      throw new Error(`${name} was refused: ${body.code}, ${body.message}`);
    }
    ENDPOINTS[name].response.parse(body);
    return body;
  }

  /** Returns the refusal's code, or 'OK'. */
  async getCode(
    name: EndpointName,
    input?: CallInput,
  ): Promise<ErrorCode | 'OK'> {
    const response = await this.sendRequest(name, input);
    const {code} = (await response.json()) as {code?: ErrorCode};
    if (response.status !== (code ? ERROR_STATUSES[code] : 200)) {
      throw new Error(
        `${name} returned status ${response.status} with code ${code}`,
      );
    }
    return code ?? 'OK';
  }

  async openParentGate(password = TEST_PASSWORD): Promise<void> {
    ({parentToken: this.parentToken} = await this.call('verifyPassword', {
      password,
    }));
  }

  async uploadImage(bytes?: Buffer): Promise<string> {
    const image = new Blob([
      bytes ?? (await createBlankImage().jpeg().toBuffer()),
    ]);
    return (await this.call('uploadImage', {image})).imageId;
  }

  /** Sends `imageId`, or a new upload, and returns the explanation as it was queued. */
  async sendProblem(input: CallInput = {}) {
    const imageId = input.imageId ?? (await this.uploadImage());
    return (await this.call('createExplanation', {...input, imageId}))
      .explanation;
  }

  waitUntilFinished({id}: {id: string}) {
    return waitUntil(async () => {
      const {explanation} = await this.call('getExplanation', {id});
      return !isUnfinished(explanation.status) && explanation;
    });
  }

  async explainProblem(input?: CallInput) {
    return this.waitUntilFinished(await this.sendProblem(input));
  }

  async getUsedCount(): Promise<number> {
    return (await this.call('getAccount')).usage.used;
  }

  async listExplanationIds(input?: CallInput): Promise<string[]> {
    const {explanations} = await this.call('listExplanations', input);
    return explanations.map(({id}) => id);
  }
}
