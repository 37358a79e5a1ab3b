interface PostOptions {
  /** Covers the response body too. */
  timeoutMs: number;
  apiKey?: string;
  signal?: AbortSignal;
}

/** Posts to one of the operator's own servers and returns the body of a 2xx response. */
export async function postJson(
  url: string,
  body: unknown,
  {timeoutMs, apiKey, signal}: PostOptions,
): Promise<Buffer> {
  // The query and the response body can quote a child's text, so errors leave them out.
  const requestName = `POST ${new URL(url).pathname}`;
  // In Node 20, garbage collection can drop an AbortSignal.timeout inside AbortSignal.any.
  const timeout = new AbortController();
  const timer = setTimeout(
    () =>
      timeout.abort(
        new Error(`${requestName} timed out after ${timeoutMs} ms`),
      ),
    timeoutMs,
  );
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(apiKey && {authorization: `Bearer ${apiKey}`}),
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: signal
        ? AbortSignal.any([signal, timeout.signal])
        : timeout.signal,
    });
    const responseBody = Buffer.from(await response.arrayBuffer());
    if (!response.ok) {
      throw new Error(`${requestName} returned status ${response.status}`);
    }
    return responseBody;
  } finally {
    clearTimeout(timer);
  }
}
