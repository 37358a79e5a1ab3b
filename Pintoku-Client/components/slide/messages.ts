import type {DocumentProps} from './content';

type Callback = (argument?: number) => void;

/** From the document to the app, as JSON. */
export type DocumentMessage =
  {type: 'ready'} | {type: 'call'; path: string; argument?: number};

const CALLBACK_KEY = '$callback';

/** Replaces each callback with its path in `props`, so that equal props give equal JSON. */
export function serializeProps(props: DocumentProps) {
  const callbacks = new Map<string, Callback>();
  const paths = new Map<unknown, string>();
  const json = JSON.stringify(
    props,
    function (this: unknown, key, value: unknown) {
      const path = `${paths.get(this) ?? ''}/${key}`;
      if (typeof value === 'function') {
        callbacks.set(path, value as Callback);
        return {[CALLBACK_KEY]: path};
      }
      paths.set(value, path);
      return value;
    },
  );
  return {json, callbacks};
}

/** The inverse of serializeProps: each callback sends a `call` message. */
export function parseProps(
  json: string,
  sendMessage: (message: DocumentMessage) => void,
): DocumentProps {
  return JSON.parse(json, (_key, value) => {
    const path: string | undefined = value?.[CALLBACK_KEY];
    return path
      ? (argument: unknown) =>
          sendMessage({
            type: 'call',
            path,
            argument: typeof argument === 'number' ? argument : undefined,
          })
      : value;
  });
}
