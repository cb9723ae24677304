import { useEffect, useState } from 'react';
import { engine } from './engine';
import { useOnline } from './useEngine';

/**
 * An observation's photo as a URI: the one that waits on this tablet (`pending`), or else the stored one.
 * @returns {{ uri: string|null, pending: boolean, loading: boolean, offline: boolean }}
 */
export function usePhoto(observation) {
  const { pending_photo: waiting, photo_path: path } = observation ?? {};
  const source = waiting ?? path;
  const online = useOnline();
  const [saved, setSaved] = useState(null);
  const found = source && saved?.source === source ? saved : null;
  const uri = found?.uri ?? null;

  useEffect(() => {
    if (!source || uri || !engine.user) return;
    const { store, api } = engine.user;
    (waiting ? store.device.photos.uri(waiting) : api.photo(source)).then(
      (loaded) => setSaved({ source, uri: loaded }),
      (error) => setSaved({ source, offline: Boolean(error.offline) }),
    );
  }, [source, waiting, uri, online]);

  return { uri, pending: Boolean(waiting), loading: Boolean(source) && !found, offline: Boolean(found?.offline) };
}
