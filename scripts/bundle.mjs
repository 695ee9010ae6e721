// Builds both release bundles as Gradle and Xcode do, and checks what ships.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const MAX_BYTECODE_BYTES = 3_600_000;
const NOT_SHIPPED = ['dev', 'test'];
const HERMESC = path.join(
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc',
);

const run = (program, args) =>
  execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });

const inBytes = count => `${count.toLocaleString('en')} bytes`;

function build(platform) {
  const folder = path.join('build', platform);
  const script = path.join(folder, 'index.bundle');
  const sourceMap = `${script}.map`;
  const bytecode = path.join(folder, 'index.hbc');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);
  run(HERMESC, [
    '-w',
    '-emit-binary',
    '-O',
    // Moves the debug tables out. Xcode does so because SOURCEMAP_FILE is set.
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return {
    files: sources.map(source => path.relative('.', source)),
    bytes: statSync(bytecode).size,
  };
}

function fail(message) {
  console.error(message);
  process.exitCode = 1;
}

for (const platform of ['android', 'ios']) {
  const { files, bytes } = build(platform);
  console.log(
    `${platform}: ${inBytes(bytes)} of bytecode from ${files.length} files`,
  );
  for (const file of files) {
    if (NOT_SHIPPED.includes(file.split(path.sep)[0])) {
      fail(`${platform}: ${file} must not be in a release`);
    }
  }
  if (bytes > MAX_BYTECODE_BYTES) {
    fail(`${platform}: over the limit of ${inBytes(MAX_BYTECODE_BYTES)}`);
  }
}
