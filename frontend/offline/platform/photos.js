import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'pending-photos');
const fileOf = (id) => new File(folder(), `${id}.jpg`);

/** Photos that wait for upload. They are copied, since the system may empty the picker's folder at any time. */
export const photos = {
  async keep(id, uri) {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileOf(id));
  },

  /** What FormData takes as a file, or null if the photo is gone. */
  part: async (id) => (fileOf(id).exists ? { uri: fileOf(id).uri, name: 'photo.jpg', type: 'image/jpeg' } : null),

  uri: async (id) => fileOf(id).uri,

  async drop(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
};
