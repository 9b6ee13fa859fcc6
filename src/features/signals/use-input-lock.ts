import { useEffect, useState } from 'react';

const INPUT_LOCK_MS = 400;

/** True just after mounting, so that input meant for the previous card cannot decide this one. */
export function useInputLock(): boolean {
  const [isLocked, setIsLocked] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsLocked(false), INPUT_LOCK_MS);
    return () => clearTimeout(timer);
  }, []);

  return isLocked;
}
