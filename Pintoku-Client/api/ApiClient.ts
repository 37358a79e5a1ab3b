import {
  ENDPOINTS,
  PARENT_TOKEN_HEADER,
  type ErrorResponse,
  type RequestOf,
  type ResponseOf,
  type ServerEvents,
} from '@pintoku/common';
import axios, {type AxiosError, type AxiosInstance} from 'axios';
import {io, type Socket} from 'socket.io-client';
import {REQUEST_TIMEOUT_MS} from '../config/api';
import type {DownloadRequest, UploadPart} from '../services/files/FileStore';
import {ApiError} from './ApiError';

export type EndpointName = keyof typeof ENDPOINTS;
export type ApiBody<Name extends EndpointName> = RequestOf<
  (typeof ENDPOINTS)[Name]
>;
export type ApiResponse<Name extends EndpointName> = ResponseOf<
  (typeof ENDPOINTS)[Name]
>;

export interface ApiRequest<Name extends EndpointName> {
  /** Replaces `:id` in the path. */
  id?: string;
  /** The query of a GET; the JSON body of any other method. */
  body?: ApiBody<Name>;
  parentToken?: string;
}

interface ApiClientOptions {
  baseUrl: string;
  token: string | null;
  onError(error: ApiError): void;
}

function convertError(error: AxiosError<Partial<ErrorResponse>>): ApiError {
  if (error.response?.status) {
    // A proxy's error page has no code.
    const {code = 'INTERNAL_ERROR', message = error.message} =
      error.response.data ?? {};
    return new ApiError(code, message);
  }
  return new ApiError(
    error.code === 'ETIMEDOUT' ? 'TIMEOUT' : 'UNREACHABLE',
    error.message,
  );
}

/** The server, as one session sees it. Every failed request rejects with an ApiError. */
export class ApiClient {
  private readonly options: ApiClientOptions;
  private readonly headers: Record<string, string>;
  private readonly http: AxiosInstance;

  constructor(options: ApiClientOptions) {
    this.options = options;
    this.headers = options.token
      ? {Authorization: `Bearer ${options.token}`}
      : {};
    this.http = axios.create({
      baseURL: options.baseUrl,
      headers: this.headers,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: {clarifyTimeoutError: true},
    });
    this.http.interceptors.response.use(undefined, axiosError => {
      const error = convertError(axiosError);
      options.onError(error);
      throw error;
    });
  }

  async request<Name extends EndpointName>(
    name: Name,
    {id = '', body, parentToken}: ApiRequest<Name> = {},
  ): Promise<ApiResponse<Name>> {
    const {method, path} = ENDPOINTS[name];
    const response = await this.http.request({
      method,
      url: path.replace(':id', encodeURIComponent(id)),
      headers: {[PARENT_TOKEN_HEADER]: parentToken},
      ...(method === 'get' ? {params: body} : {data: body ?? {}}),
    });
    return response.data;
  }

  /** Returns the image's id. */
  async uploadImage(jpeg: UploadPart): Promise<string> {
    const form = new FormData();
    // React Native's FormData takes a file reference where the DOM's takes a Blob.
    form.append('image', jpeg as Blob);
    const response = await this.http.postForm<ApiResponse<'uploadImage'>>(
      ENDPOINTS.uploadImage.path,
      form,
    );
    return response.data.imageId;
  }

  createDownloadRequest(mediaPath: string, fileName: string): DownloadRequest {
    return {
      url: this.options.baseUrl + mediaPath,
      headers: this.headers,
      timeoutMs: REQUEST_TIMEOUT_MS,
      fileName,
    };
  }

  connectSocket(): Socket<ServerEvents> {
    return io(this.options.baseUrl, {
      auth: {token: this.options.token},
      transports: ['websocket'],
    });
  }
}
