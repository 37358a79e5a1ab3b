import {useState, type Dispatch, type SetStateAction} from 'react';

/** State that starts over when `key` changes, for a component that must stay mounted. */
export function useKeyedState<State>(
  key: string,
  createState: () => State,
): [State, Dispatch<SetStateAction<State>>] {
  const [previousKey, setPreviousKey] = useState(key);
  const [state, setState] = useState(createState);
  if (key !== previousKey) {
    setPreviousKey(key);
    setState(createState);
  }
  return [state, setState];
}
