// Writes the list behind About > Licences from the installed packages. Run it after changing a dependency.
import { existsSync, readdirSync, readFileSync, realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { unique } from '@fairpenny/core/collections';
import { writeAppData } from './writeAppData';

interface Manifest {
  name: string;
  private?: boolean;
  license?: string;
  dependencies?: Record<string, string>;
}

interface Work {
  name: string;
  licence: string;
  text: string[];
}

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const APP = join(ROOT, 'frontend');

/** Expo and React Native name these as dependencies, but they only build the app and are no part of it. */
const BUILD_TOOLS = [
  /^@expo\/(?!metro-runtime|log-box|dom-webview)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)/,
  /^(@babel\/(?!runtime)|babel-|metro|@types\/)/,
  /^(expo-modules-autolinking|hermes-compiler|react-devtools-core|commander|yargs|tinyglobby|ws|node-fetch)$/,
];

const manifestOf = (folder: string): Manifest =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

function folderOf(name: string, from: string): string {
  const places = createRequire(join(from, 'package.json')).resolve.paths(`${name}/`) ?? [];
  const folder = places.map((place) => join(place, name)).find((candidate) => existsSync(candidate));
  if (!folder) throw new Error(`${name} is not installed. Run \`npm ci\` first.`);
  return realpathSync(folder);
}

function bundledFolders(): string[] {
  const folders = new Set([APP]);
  for (const folder of folders) {
    for (const name of Object.keys(manifestOf(folder).dependencies ?? {}))
      if (!BUILD_TOOLS.some((tool) => tool.test(name))) folders.add(folderOf(name, folder));
  }
  return [...folders].filter((folder) => !manifestOf(folder).private);
}

/** Without the file's own line breaks, so that the text flows on a narrow screen. */
function paragraphsOf(path: string): string[] {
  const paragraphs = readFileSync(path, 'utf8').split(/\n\s*\n/);
  return paragraphs
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

function workIn(folder: string): Work {
  const { name, license } = manifestOf(folder);
  if (!license) throw new Error(`${name} names no licence.`);
  const files = readdirSync(folder).filter((file) => /^(licen[cs]e|notice|copying)/i.test(file));
  return { name, licence: license, text: files.flatMap((file) => paragraphsOf(join(folder, file))) };
}

/** Parts of the app that no package's own licence covers. */
const ASSETS = [
  ['Figtree', 'OFL-1.1', join(folderOf('@expo-google-fonts/figtree', APP), 'LICENSE_FONT')],
  ['Material Design Icons (Pictogrammers)', 'Apache-2.0', join(ROOT, 'dev/licences/Apache-2.0.txt')],
  ['Unicode CLDR', 'Unicode-3.0', join(ROOT, 'dev/licences/Unicode-3.0.txt')],
] as const;

const packages = new Map(
  bundledFolders()
    .map(workIn)
    .map((work) => [work.name, work]),
);
const works: Work[] = [
  ...ASSETS.map(([name, licence, path]) => ({ name, licence, text: paragraphsOf(path) })),
  ...[...packages.values()].sort((a, b) => a.name.localeCompare(b.name, 'en')),
];

// Most licences differ only in their copyright line, so each paragraph is stored once.
const paragraphs = unique(works.flatMap(({ text }) => text));
await writeAppData('features/account/licences.json', {
  works: works.map((work) => ({
    ...work,
    text: work.text.map((paragraph) => paragraphs.indexOf(paragraph)),
  })),
  paragraphs,
});
