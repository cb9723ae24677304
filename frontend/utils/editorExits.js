import { router } from 'expo-router';

/**
 * Where a form leads when its record has a page of its own at `<path>/<id>`: to that page once it is saved, and to
 * the list once it is deleted. Spread it into the options of `useRecordForm`.
 */
export const editorExits = (path) => ({
  onSaved: ({ record }) => router.dismissTo(`${path}/${record.id}`),
  onRemoved: () => router.dismissTo(path),
});
