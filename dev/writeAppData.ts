import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';

/** Writes a generated JSON file into the app's source, laid out as the formatter wants it. */
export async function writeAppData(path: string, data: object): Promise<void> {
  const filepath = fileURLToPath(new URL(`../frontend/src/${path}`, import.meta.url));
  await writeFile(
    filepath,
    await format(JSON.stringify(data), { ...(await resolveConfig(filepath)), filepath }),
  );
}
