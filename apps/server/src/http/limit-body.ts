import { AppError } from '@evenhand/api';
import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import { isUpload, UPLOAD_PATHS } from './upload';

// Holds the longest scan even when every character is escaped.
const JSON_BYTES = 2 * 1024 * 1024;

/** A GET has no body, and uploads have larger limits, which are checked as they stream in. */
export const limitBody = except(
  (context) =>
    context.req.method === 'GET' || (UPLOAD_PATHS.includes(context.req.path) && isUpload(context)),
  bodyLimit({
    maxSize: JSON_BYTES,
    onError: ({ req }) => {
      throw new AppError(UPLOAD_PATHS.includes(req.path) ? 'too_much_text' : 'too_large');
    },
  }),
);
