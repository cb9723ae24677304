/** A name that every file system takes, and Android's strict file URIs too, whatever a user called the thing. */
export const fileName = (name, extension) => `${name.replace(/[^\p{L}\p{N}_-]+/gu, '-').slice(0, 100)}.${extension}`;
