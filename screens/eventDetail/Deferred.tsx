import { useDeferredValue, type ReactNode } from 'react';

/** For cards far down the sheet, so that its slide starts without waiting for them. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
