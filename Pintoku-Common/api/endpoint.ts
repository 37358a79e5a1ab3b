import {z} from 'zod';

export const PARENT_TOKEN_HEADER = 'X-Parent-Token';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** May hold one `:id` parameter. */
  path: string;
  /** `session` needs the bearer token; `parent` needs PARENT_TOKEN_HEADER as well. */
  access: 'public' | 'session' | 'parent';
  /** The query of a GET; the JSON body of any other method. */
  request: z.ZodType;
  /** The fields of the response beside `success: true`. */
  response: z.ZodType<object>;
}

export type RequestOf<Target extends Endpoint> = z.input<Target['request']>;
export type ResponseOf<Target extends Endpoint> = z.output<Target['response']>;

export const emptySchema = z.object({});
