import { z } from 'zod';
import { field } from '../tables';

const uploadTarget = z.object({ groupId: field.id, photoId: field.id });

/** The photo row that a file belongs to. */
export type UploadTarget = z.infer<typeof uploadTarget>;

export const uploadQuery = uploadTarget
  .partial()
  .refine(({ groupId, photoId }) => !groupId === !photoId, { path: ['photoId'], error: 'invalid' });

export const uploadResponse = z.object({ storageKey: field.id });
export type UploadResponse = z.infer<typeof uploadResponse>;
