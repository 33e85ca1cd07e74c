// The entry of the process that reads one statement and ends.
import { Worker } from 'node:worker_threads';
import { AppError } from '@fairpenny/core/errors';
import type { ParserReply, ParserRequest } from './messages';
import { parseStatement } from './parse';
import { readPdfText } from './text/pdfText';

// V8's heap limit does not count buffers, which is where a small PDF can unpack to gigabytes, and parsing
// blocks this thread. So a second thread watches the whole process. It also ends one whose server has died.
const WATCHDOG = `
  const { workerData } = require('node:worker_threads');
  const end = () => process.kill(process.pid, 'SIGKILL');
  setInterval(() => process.memoryUsage.rss() > workerData.memoryMegabytes * 2 ** 20 && end(), 20);
  setTimeout(end, workerData.timeoutMs);
`;

async function answer({ bytes, options, limits }: ParserRequest): Promise<ParserReply> {
  try {
    new Worker(WATCHDOG, { eval: true, execArgv: [], workerData: limits }).unref();
    return { statement: parseStatement(await readPdfText(bytes), options) };
  } catch (error) {
    return error instanceof AppError ? { refusal: error.toBody() } : { failure: error };
  }
}

process.on('message', (request: ParserRequest) => {
  void answer(request).then((reply) => process.send?.(reply));
});
