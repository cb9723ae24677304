import express from 'express';
import multer from 'multer';
import { LIMITS, MAX_PHOTO_BYTES, Refusal } from '../../valueobjects/index.js';

/** Turns whatever a body parser fails with into one of the contract's two refusals. */
const refusing = (parse, isTooLarge, messages) => (req, res, next) =>
  parse(req, res, (error) => {
    if (!error) next();
    else
      next(
        isTooLarge(error)
          ? new Refusal('too_large', messages.tooLarge)
          : new Refusal('bad_request', messages.unreadable),
      );
  });

// Read as JSON whatever its declared type: a body that was passed over would make an edit succeed and change nothing.
export const readJson = refusing(
  express.json({ limit: LIMITS.jsonBytes, type: () => true }),
  ({ status }) => status === 413,
  {
    tooLarge: 'A request holds at most 2 MB of JSON.',
    unreadable: 'The request is not valid JSON.',
  },
);

export const readPhoto = refusing(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1000 } }).single('photo'),
  ({ code }) => code === 'LIMIT_FILE_SIZE',
  { tooLarge: 'A photo can be at most 10 MB.', unreadable: 'Send the photo as the multipart field "photo".' },
);
