import {createContext, useContext} from 'react';

/** Returns a context without a default value, and the hook that reads it. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${contextName} has no provider above this component`);
    }
    return value;
  }
  return [Context, useValue] as const;
}
