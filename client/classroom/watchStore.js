import { shallow } from 'zustand/vanilla/shallow';

/** Calls `onChange(value)` whenever `select(state)` changes, compared one level deep. */
export function watchStore(store, select, onChange) {
  let currentValue = select(store.getState());
  return store.subscribe(() => {
    // A listener that calls setState leaves the `state` argument of later listeners out of date.
    const value = select(store.getState());
    if (shallow(value, currentValue)) return;
    currentValue = value;
    onChange(value);
  });
}
