export const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

/** The position in a cursor, or null when the text is not one that fits `schema`. */
export function decodeCursor(schema, cursor) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return null;
  }
}
