import { fileTypeFromBuffer } from 'file-type';
import { Op } from 'sequelize';
import {
  ALERT_SEVERITY,
  invalid,
  newestObservationFirst,
  notFound,
  openAlerts,
  pestKey,
} from '../../valueobjects/index.js';
import { inCompanyLock, TABLES } from '../models/index.js';
import { RecordsService } from './records.service.js';

const NAME = 'scout-observations';
const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/heic', 'image/gif'];
const NEWEST_TWO = {
  order: [
    ['observed_at', 'DESC'],
    ['id', 'DESC'],
  ],
  limit: 2,
};

export class ScoutingService {
  /** Observations arrive in any order, so the bed's alerts and its latest one are worked out afresh. */
  static async save(write) {
    const { work, id, current } = write;
    const observation = await RecordsService.save(write);
    if (!observation && current.photo_path) work.remove('photos', id);
    for (const touched of [current, observation].filter(Boolean)) {
      await markAlerts(work, id, touched);
      await markLatest(work, id, touched);
    }
    return work.peek(NAME, id);
  }

  static async attachPhoto({ company_id }, id, content) {
    const type = await fileTypeFromBuffer(content);
    if (!PHOTO_TYPES.includes(type?.mime)) throw invalid({ photo: 'This file is not a photo. Use JPEG or PNG.' });
    const store = async (work) => {
      const observation = await work.get(NAME, id);
      if (!observation) throw notFound();
      work.put('photos', { id, media_type: type.mime, content });
      return work.put(NAME, { ...observation, photo_path: `/${NAME}/${id}/photo` });
    };
    // A commit of its own: two large photos in one statement would pass MySQL's packet limit.
    return inCompanyLock(company_id, store, { size: Infinity });
  }

  static async photo({ company_id }, id) {
    const photo = await TABLES.photos.get(company_id, id);
    if (!photo) throw notFound();
    return photo;
  }
}

/** Stored rows as the write in hand has left them, with its own record in place of the stored one. */
function asWritten(work, id, stored, belongs) {
  const own = work.peek(NAME, id);
  const others = stored.filter((row) => row.id !== id).map((row) => work.peek(NAME, row.id) ?? row);
  return own && belongs(own) ? [...others, own] : others;
}

async function markAlerts(work, id, touched) {
  const pest_key = pestKey(touched);
  const severe = await work.find(NAME, {
    where: { pest_key, severity: { [Op.gte]: ALERT_SEVERITY }, resolved_at: null },
  });
  const mild = await work.find(NAME, { where: { pest_key, severity: { [Op.lt]: ALERT_SEVERITY } }, ...NEWEST_TWO });
  const observations = asWritten(work, id, [...severe, ...mild], (own) => pestKey(own) === pest_key);
  const open = openAlerts(observations);
  for (const row of observations)
    if (row.alert_open !== open.has(row.id)) work.put(NAME, { ...row, alert_open: open.has(row.id) });
}

async function markLatest(work, id, { block_id }) {
  const newest = await work.find(NAME, { where: { block_id }, ...NEWEST_TWO });
  const observations = asWritten(work, id, newest, (own) => own.block_id === block_id).sort(newestObservationFirst);
  observations.forEach((row, index) => {
    if (row.latest !== (index === 0)) work.put(NAME, { ...row, latest: index === 0 });
  });
}
