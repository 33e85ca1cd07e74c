import { z } from 'zod';
import { field } from '../tables';

/** A screen's address, with no way to name another site. */
const IN_APP_PATH = /^(\/|(\/[\w-]+)+)(\?[\w=&-]+)?$/;

export const noticeRequest = z.object({
  userId: field.id,
  title: field.text(200).min(1, 'required'),
  body: field.text(500),
  path: z.string().max(300, { error: 'tooLong', abort: true }).regex(IN_APP_PATH, 'invalid'),
});

export type NoticeRequest = z.infer<typeof noticeRequest>;
