import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

const outdir = path.join(import.meta.dirname, 'dist');

// The core is TypeScript source, so it is bundled in, along with the packages that only it depends on.
const external = Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@fairpenny/'));

await rm(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  // The server starts the other entries from beside its own.
  entryPoints: {
    main: 'main.ts',
    parserProcess: 'src/statements/parserProcess.ts',
    pdfProcess: 'src/photos/pdfProcess.ts',
    drawingProcess: 'src/photos/drawingProcess.ts',
    afterRestore: 'afterRestore.ts',
  },
  outdir,
  external,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Bundled CommonJS packages load Node's own modules with `require`, which an ES module lacks.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
