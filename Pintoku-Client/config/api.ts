// The endpoint table is ENDPOINTS in @pintoku/common, which the server validates by.
// The entry point hands in the server's address as `Services.apiBaseUrl`.

export const REQUEST_TIMEOUT_MS = 15_000;

/** Status events arrive over the socket; polling covers a network that blocks it. */
export const STATUS_POLL_INTERVAL_MS = 3_000;
