import { rm } from 'node:fs/promises';
import path from 'node:path';

import { build, type Plugin } from 'esbuild';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'dist');

/** Bundles the workspaces, which are TypeScript source, and leaves npm packages in node_modules. */
const externalizeDependencies: Plugin = {
  name: 'externalize-dependencies',
  setup(builder) {
    builder.onResolve({ filter: /^[^./]/ }, ({ path: specifier }) =>
      specifier.startsWith('@shipiao/') ? undefined : { external: true },
    );
  },
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
  plugins: [externalizeDependencies],
  entryPoints: {
    main: './src/main.ts',
    'import-sellers': './src/verification/import-sellers-command.ts',
    'workers/document-worker': './src/workers/document-tasks.ts',
    'workers/recognition-worker': './src/workers/recognition-tasks.ts',
  },
});
