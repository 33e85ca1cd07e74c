import multipart from '@fastify/multipart';
import { uploadQuery, uploadResponse } from '@fairpenny/core/api/photos';
import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import { formatOf, receiptTooLarge } from '@fairpenny/core/receipts';
import { z } from 'zod';
import { uploadedFile } from '../http/uploadedFile';
import type { Routes } from '../services';
import { openReceipt } from './download';
import { storeFile, uploadReceipt } from './upload';

/** Uploads are held in memory. A device sends one at a time. */
const OPEN_UPLOADS_PER_USER = 10;

const DOWNLOADS = [
  ['/photos/:key', 'full', 'Fetch a receipt, as JPEG or PDF'],
  ['/photos/:key/thumbnail', 'thumbnail', "Fetch a receipt's thumbnail"],
  ['/photos/:key/pages', 'pages', "Fetch a PDF receipt's first pages, as one JPEG"],
] as const;

export const photoRoutes: Routes = async (app, services) => {
  await app.register(multipart);
  const uploaders: string[] = [];

  app.post(
    '/photos',
    {
      schema: {
        summary: 'Store a JPEG, PNG, WebP or PDF, sent as the multipart field `file`',
        description:
          'With `groupId` and `photoId` it becomes the file of that receipt. Without them only its sender can fetch it, for a day.',
        consumes: ['multipart/form-data'],
        querystring: uploadQuery,
        response: { 200: uploadResponse },
      },
    },
    async (request) => {
      const { userId } = request;
      const { groupId, photoId } = request.query;
      const readFile = (): Promise<Buffer> => uploadedFile(request, LIMITS.receiptBytes, receiptTooLarge);
      if (uploaders.filter((id) => id === userId).length >= OPEN_UPLOADS_PER_USER)
        throw new AppError('server_busy');
      uploaders.push(userId);
      try {
        return groupId && photoId
          ? { storageKey: await uploadReceipt(services, userId, { groupId, photoId }, readFile) }
          : await storeFile(services, userId, userId, await readFile());
      } finally {
        uploaders.splice(uploaders.indexOf(userId), 1);
      }
    },
  );

  for (const [url, variant, summary] of DOWNLOADS) {
    app.get(
      url,
      { schema: { summary, params: z.object({ key: z.string() }) } },
      async ({ userId, params }, reply) => {
        const { stream, byteCount, kind } = await openReceipt(services, userId, params.key, variant);
        const { mimeType, extension } = formatOf(kind, variant);
        return reply
          .type(mimeType)
          .header('content-length', byteCount)
          .header('content-disposition', `attachment; filename="receipt.${extension}"`)
          .send(stream);
      },
    );
  }
};
