import type { UploadTarget } from '@fairpenny/core/api/photos';
import type { UploadControl } from './transfer';

/** Keeps receipt files on the device. */
export interface PhotoFiles {
  /** Stores the whole file, or nothing. */
  write(fileName: string, content: Uint8Array): Promise<void>;
  read(fileName: string): Promise<Uint8Array>;
  /** The address from which an image view loads the file. Undefined if it is not there. */
  uriOf(fileName: string): Promise<string | undefined>;
  /** Passes over those that are not there. */
  remove(fileNames: string[]): Promise<void>;
  /** Rejects with an `AppError`. */
  upload(fileName: string, target: UploadTarget, control: UploadControl): Promise<void>;
  eraseAll(): Promise<void>;
}
