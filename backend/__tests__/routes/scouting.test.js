import { createFarm } from '../support/farm.js';
import { minutesAgo, outcome } from '../support/outcome.js';
import { attempt, make, PHOTO, upload } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const server = serverForFile();
let farm;
let admin;
beforeAll(async () => {
  farm = await createFarm(server.url);
  ({ admin } = farm);
});

const observe = (more) => make(farm, 'scout-observations', more);

test('Given severities around the limits, when they are observed, then 3 and 4 alert and 5 is refused', async () => {
  const seen = await Promise.all([0, 2, 3, 4].map((severity) => observe({ severity })));

  expect(seen.map(({ alert_open }) => alert_open)).toEqual([false, false, true, true]);
  expect(seen[0].user_id).toBe(admin.user.id);
  expect(await outcome(attempt(farm, 'scout-observations', { severity: 5 }))).toBe('422 severity');
  expect(await outcome(admin.post(`/scout-observations/${seen[1].id}/resolve`))).toBe('409 wrong_status');
});

test('Given a photo, when it is attached, then its path returns it, and a queued edit is not made stale', async () => {
  const seen = await observe({ updated_at: minutesAgo(9) });
  const { photo_path } = (await upload(admin, seen)).body;
  await admin.update('scout-observations', seen, { note: 'Row 5', updated_at: minutesAgo(5) });

  expect(await admin.get(photo_path)).toMatchObject({ type: 'image/png', body: PHOTO });
  await admin.remove('scout-observations', seen);
  expect(await outcome(admin.get(photo_path))).toBe('404 not_found');
});

test.each([
  ['a web page', Buffer.from('<svg><script>1</script></svg>'), 'photo', '422 photo'],
  ['an empty file', Buffer.alloc(0), 'photo', '422 photo'],
  ['the start of a photo', PHOTO.subarray(0, 12), 'photo', '422 photo'],
  ['the start of an archive', Buffer.from('PK\x03\x04\x14\x00'), 'photo', '422 photo'],
  ['another field', PHOTO, 'picture', '400 bad_request'],
])(
  'Given %s, when it is attached, then it is refused and the observation stays',
  async (_what, content, field, expected) => {
    const seen = await observe();

    expect(await outcome(upload(admin, seen, content, field))).toBe(expected);
    expect(await admin.read(`/scout-observations/${seen.id}`)).toEqual(seen);
  },
);
