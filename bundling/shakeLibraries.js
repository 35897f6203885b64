const { join, parse, relative, resolve, sep } = require('node:path');
const esbuild = require('esbuild');

const ROOT = join(__dirname, '..');

/** Each is a few large modules, of which the app calls a handful of functions. */
const LIBRARIES = /^(zod|d3-)/;

/** The files that import them. One that is not listed works too, but brings in the whole library. */
const IMPORTERS = [
  'charts/barCharts.ts',
  'charts/plot.ts',
  'charts/timeAxis.ts',
  'charts/trendCharts.ts',
  'storage/validation.ts',
];

const leaveTheRestToMetro = {
  name: 'leave the rest to Metro',
  setup(build) {
    build.onResolve({ filter: /./ }, ({ path, importer, resolveDir }) => {
      if (!importer || importer.includes('node_modules') || LIBRARIES.test(path)) return undefined;
      const fromRoot = () => relative(ROOT, resolve(resolveDir, path)).replaceAll(sep, '/');
      return { path: path.startsWith('.') ? `@/${fromRoot()}` : path, external: true };
    });
  },
};

/**
 * Metro keeps every function of a module, so esbuild joins each importer with just those that it
 * calls. Maps each importer to the file in its place.
 */
async function shakeLibraries(folder) {
  await esbuild.build({
    absWorkingDir: ROOT,
    entryPoints: IMPORTERS,
    entryNames: '[name]',
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    plugins: [leaveTheRestToMetro],
  });
  return new Map(
    IMPORTERS.map((file) => [join(ROOT, file), join(folder, `${parse(file).name}.js`)]),
  );
}

module.exports = { shakeLibraries };
