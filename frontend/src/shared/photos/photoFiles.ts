/** Keeps receipt files on the device. */
export interface PhotoFiles {
  eraseAll(): Promise<void>;
}
