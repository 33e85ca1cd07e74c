// The entry of the process that cleans one PDF and ends.
import { serveIsolated } from '../isolation/isolated';
import { cleanPdf } from './cleanPdf';

serveIsolated(cleanPdf);
