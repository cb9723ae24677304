/** A name that every file system takes, whatever a user called the thing. */
export const fileName = (name, extension) => `${name.replace(/[\\/:*?"<>|%#\s]+/g, '-').slice(0, 100)}.${extension}`;
