import { AppError } from '@fairpenny/core/errors';
import type { FastifyRequest } from 'fastify';

/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;

/** The multipart field `file`, held in memory only. */
export async function uploadedFile(
  request: FastifyRequest,
  maxBytes: number,
  tooLarge: () => AppError,
): Promise<Buffer> {
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge();
  try {
    const part = await request.file({
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
    });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
  }
  throw new AppError('invalid_request', undefined, { file: 'required' });
}
