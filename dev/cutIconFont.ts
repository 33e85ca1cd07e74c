// Cuts the icons that `icons.json` names out of the Material Community font, which is 1.3 MB whole, and
// writes each one's code point back into that file.
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const NAMES = new URL('../frontend/src/shared/theme/icons.json', import.meta.url);
const FONT = new URL('../frontend/assets/icons.ttf', import.meta.url);

const source = (path: string): Promise<Buffer> => readFile(new URL(import.meta.resolve(`@mdi/font/${path}`)));
const styles = String(await source('css/materialdesignicons.css'));

const glyphs = Object.keys(JSON.parse(await readFile(NAMES, 'utf8')))
  .sort()
  .map((name) => {
    const code = new RegExp(`\\.mdi-${name}::before {\\s+content: "\\\\(\\w+)"`).exec(styles)?.[1];
    if (!code) throw new Error(`There is no icon called ${name}`);
    return [name, parseInt(code, 16)] as const;
  });

const text = String.fromCodePoint(...glyphs.map(([, code]) => code));
await writeFile(FONT, await subsetFont(await source('fonts/materialdesignicons-webfont.ttf'), text));
await writeFile(NAMES, `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
