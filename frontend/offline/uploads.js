import { Refusal } from '../../valueobjects/index.js';
import { takeResults } from './answers.js';
import { liveEntries } from './dependants.js';

/** A photo goes once every earlier write to its observation is stored. */
function nextPhoto(entries) {
  const waiting = liveEntries(entries).filter(({ state }) => state === 'waiting');
  return waiting.find(
    (entry) => entry.action === 'photo' && waiting.find(({ record_id }) => record_id === entry.record_id) === entry,
  );
}

async function upload({ record_id, body }, photos, api) {
  try {
    const part = await photos.part(body.photo);
    if (!part) throw new Refusal('not_found', 'The photo is no longer on this tablet.');
    await api.uploadPhoto(record_id, part);
    return { status: 200 };
  } catch (error) {
    if (!(error.status < 500) || error.status === 401 || error.status === 429) throw error;
    return { status: error.status, error: error.toJSON() };
  }
}

/** Uploads the pending photos in turn, and throws at the first that does not get through. @returns whether there were any */
export async function uploadPhotos(store, api) {
  let any = false;
  for (let entry = nextPhoto(store.entries); entry; entry = nextPhoto(store.entries)) {
    const result = { write_id: entry.write_id, ...(await upload(entry, store.device.photos, api)) };
    await store.change(() => takeResults(store, [result]));
    any = true;
  }
  return any;
}
