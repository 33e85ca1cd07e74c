// The entry of the process that cleans one PDF and ends.
import { cleanPdf } from './cleanPdf';
import { serveIsolated } from './isolation/isolated';

serveIsolated(cleanPdf);
