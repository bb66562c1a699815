import { rm } from 'node:fs/promises';
import path from 'node:path';

import { build, type Plugin } from 'esbuild';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'dist');

const NESTED_DEPENDENCY_PATTERN = /^(?:\.\.\/)+packages\/[^/]+\/node_modules\//;

/** Bundles the workspaces, which are TypeScript source, and leaves npm packages in node_modules. */
const externalizeDependencies: Plugin = {
  name: 'externalize-dependencies',
  setup(builder) {
    builder.onResolve({ filter: /^[^./]/ }, async ({ path: name, importer, kind, resolveDir }) => {
      // The `resolve` call below comes back through this hook, without an importer.
      if (importer === '' || name.startsWith('@shipiao/')) return undefined;

      // By name, a dependency that npm could not hoist would resolve to another version from dist/.
      const resolved = await builder.resolve(name, { kind, resolveDir });
      const relativePath = path.relative(OUTPUT_DIRECTORY, resolved.path);
      const isNested = NESTED_DEPENDENCY_PATTERN.test(relativePath);
      return { path: isNested ? relativePath : name, external: true };
    });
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
    'document-worker': './src/workers/document-tasks.ts',
    'inference-thread': '../../packages/recognition/src/ocr/inference-thread.js',
    'recognition-worker': './src/workers/recognition-tasks.ts',
  },
});
