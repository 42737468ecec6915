import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange(previousValue)` after the first render and whenever `value` changes. */
export function useOnChange(value, onChange) {
  const previousValue = useRef(undefined);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    handleChange(previousValue.current);
    previousValue.current = value;
  }, [value]);
}
