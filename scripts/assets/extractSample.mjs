// Writes one recording from a sound collection to standard output, as WAV.
//   node extractSample.mjs <OpenTTD catalogue.cat> <index>
//   node extractSample.mjs <SoundFont.sf2> <sample name>
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const CATALOGUE_ROW_BYTES = 8;
const CHUNK_HEADER_BYTES = 8;
const SAMPLE_HEADER_BYTES = 46;

/** A table of offsets and sizes; each entry is a length-prefixed credit, then a WAV file. */
function fromCatalogue(bytes, index) {
  const row = Number(index) * CATALOGUE_ROW_BYTES;
  const entry = bytes.readUInt32LE(row) % 2 ** 31;
  const start = entry + 1 + bytes[entry];
  return bytes.subarray(start, start + bytes.readUInt32LE(row + 4));
}

/** The `shdr` chunk names ranges of the 16-bit samples in the `smpl` chunk. */
function fromSoundFont(bytes, name) {
  const samples = bytes.subarray(bytes.indexOf('smpl') + CHUNK_HEADER_BYTES);
  const at = bytes.indexOf(`${name}\0`, bytes.lastIndexOf('shdr'));
  if (at < 0) {
    throw new Error(`The SoundFont has no sample named "${name}"`);
  }
  const header = bytes.subarray(at, at + SAMPLE_HEADER_BYTES);
  const [start, end, rate] = [20, 24, 36].map(field =>
    header.readUInt32LE(field),
  );
  return execFileSync(
    'sox',
    `-V1 -t s16 -L -c 1 -r ${rate} - -t wav -`.split(' '),
    {
      input: samples.subarray(start * 2, end * 2),
    },
  );
}

const [file, key] = process.argv.slice(2);
const extract = file.endsWith('.sf2') ? fromSoundFont : fromCatalogue;
process.stdout.write(extract(readFileSync(file), key));
