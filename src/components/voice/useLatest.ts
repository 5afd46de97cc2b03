import { type RefObject, useEffect, useRef } from 'react';

/** For work that outlasts the render that began it, and even the component. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}
