/** Apart from the store, so that code without the DOM's types can import it. */
export const TOKEN_STORAGE_KEY = 'pintoku-dev-token';
