import { useEffect, useState } from 'react';
import { useApi } from './useApi';

/** The farm's reading; `'unavailable'` if the call is slow, fails or is refused; undefined until then. */
export function useFarmWeather(farmId) {
  const api = useApi();
  const [weather, setWeather] = useState();
  useEffect(() => {
    let current = true;
    api
      ?.weather(farmId)
      .catch(() => 'unavailable')
      .then((answer) => current && setWeather(answer));
    return () => (current = false);
  }, [api, farmId]);
  return weather;
}
