import { useCallback, useEffect, useRef } from 'react';

/** `isMounted()`, for work that may outlast its screen. */
export function useIsMounted() {
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => (mounted.current = false);
  }, []);
  return useCallback(() => mounted.current, []);
}
