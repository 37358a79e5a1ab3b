import {z} from 'zod';
import {postJson} from '../postJson';
import type {GenerationSettings} from '../settings';

type ContentPart =
  {type: 'text'; text: string} | {type: 'image_url'; image_url: {url: string}};

export interface ModelMessage {
  role: 'user' | 'assistant';
  content: string | ContentPart[];
}

export interface ModelRequest<Reply> {
  /** Names the schema for the server. */
  name: string;
  schema: z.ZodType<Reply>;
  instructions: string;
  messages: ModelMessage[];
  maxTokenCount: number;
  signal?: AbortSignal;
  /** Shortens MODEL_TIMEOUT_SECONDS for this request. */
  timeoutMs?: number;
}

export interface ModelClient {
  /** Rejects on a timeout, an error status, a cut-off reply or one that does not match the schema. */
  requestJson<Reply>(request: ModelRequest<Reply>): Promise<Reply>;
}

const TEMPERATURE = 0.2;

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({content: z.string().nullish()}),
      }),
    )
    .min(1),
});

/** llama.cpp mishandles nested `$ref`. Length bounds bloat the servers' grammars, so zod alone checks them. */
function convertToJsonSchema(schema: z.ZodType): object {
  const jsonSchema = z.toJSONSchema(schema, {
    reused: 'inline',
    override({jsonSchema: node}) {
      // llama.cpp refuses a tuple's `items: false`. Our tuples are pairs of numbers.
      if (node.prefixItems) {
        node.items = node.prefixItems[0];
        node.minItems = node.maxItems = node.prefixItems.length;
        delete node.prefixItems;
      }
      delete node.minLength;
      delete node.maxLength;
      if (node.maximum === Number.MAX_SAFE_INTEGER) {
        delete node.maximum;
      }
    },
  });
  delete jsonSchema.$schema;
  return jsonSchema;
}

/** The errors of JSON.parse quote their input, which must stay out of the log. */
function parseReply<Reply>(
  name: string,
  schema: z.ZodType<Reply>,
  json: string,
): Reply {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    const fault =
      error instanceof z.ZodError
        ? `does not match its schema at "${error.issues[0].path.join('.')}"`
        : 'is not JSON';
    throw new Error(`the model server's ${name} ${fault}`);
  }
}

/** Sends the one form of request that llama.cpp, vLLM and Ollama all accept. Null without a server. */
export function createModelClient({
  MODEL_BASE_URL: baseUrl,
  MODEL_NAME: model,
  MODEL_API_KEY: apiKey,
  MODEL_TIMEOUT_SECONDS: timeoutSeconds,
}: GenerationSettings): ModelClient | null {
  if (!baseUrl && !model) {
    return null;
  }
  if (!baseUrl || !model) {
    throw new Error('MODEL_BASE_URL and MODEL_NAME must be set together');
  }
  return {
    async requestJson({
      name,
      schema,
      signal,
      timeoutMs = Infinity,
      ...request
    }) {
      const jsonSchema = convertToJsonSchema(schema);
      const body = {
        model,
        messages: [
          {
            role: 'system',
            // The servers constrain the output by the schema without showing it to the model.
            content: `${request.instructions}\n\nReply with JSON of this schema:\n${JSON.stringify(jsonSchema)}`,
          },
          ...request.messages,
        ],
        response_format: {
          type: 'json_schema',
          json_schema: {name, schema: jsonSchema},
        },
        max_tokens: request.maxTokenCount,
        temperature: TEMPERATURE,
        stream: false,
      };
      const response = await postJson(`${baseUrl}/chat/completions`, body, {
        apiKey,
        signal,
        timeoutMs: Math.min(timeoutMs, timeoutSeconds * 1000),
      });
      const {choices} = parseReply(
        'response',
        completionSchema,
        response.toString(),
      );
      if (choices[0].finish_reason === 'length') {
        throw new Error(
          `the model server's ${name} was cut off at ${request.maxTokenCount} tokens or at the end of its context`,
        );
      }
      return parseReply(name, schema, choices[0].message.content ?? '');
    },
  };
}
