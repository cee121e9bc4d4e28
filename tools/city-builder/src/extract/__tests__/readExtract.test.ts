import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { createNode } from '../../__tests__/support/createFeatures';
import { useTemporaryDirectory } from '../../__tests__/support/useTemporaryDirectory';
import { readExtract } from '../readExtract';

const { createFile, getPath } = useTemporaryDirectory();

describe('a GeoJSON sequence', () => {
  const feature = createNode([10, 20], { name: 'Café Peñarol' });
  const line = `${JSON.stringify(feature)}\n`;

  it('is read from plain text', async () => {
    expect(await readExtract(createFile('a.geojsonseq', line))).toEqual([feature]);
  });

  it('is read from gzip', async () => {
    expect(await readExtract(createFile('a.geojsonseq.gz', gzipSync(line)))).toEqual([feature]);
  });

  it('may start each line with a record separator', async () => {
    const path = createFile('a.geojsonseq', `\u001e${line}\u001e${line}`);
    expect(await readExtract(path)).toEqual([feature, feature]);
  });

  it('has its numeric ids converted to strings', async () => {
    const path = createFile(
      'a.geojsonseq',
      JSON.stringify({ ...feature, properties: { '@id': 7 } }),
    );
    expect((await readExtract(path))[0]?.properties).toEqual({ '@id': '7' });
  });

  it('is rejected with the number of its malformed line', async () => {
    const path = createFile('a.geojsonseq', `${line}{"type":`);
    await expect(readExtract(path)).rejects.toThrow('line 2 is not a GeoJSON feature');
  });

  it('is rejected if a feature has no geometry', async () => {
    const path = createFile('a.geojsonseq', JSON.stringify({ ...feature, geometry: null }));
    await expect(readExtract(path)).rejects.toThrow(/line 1 .*geometry/);
  });

  it('is rejected if its gzip stream is truncated', async () => {
    const path = createFile('a.geojsonseq.gz', gzipSync(line).subarray(0, 40));
    await expect(readExtract(path)).rejects.toThrow('unexpected end of file');
  });

  it('is rejected if it is empty', async () => {
    await expect(readExtract(createFile('a.geojsonseq', ''))).rejects.toThrow('no features');
  });
});

describe('a PBF file', () => {
  // Synthetic: a café node, a street, and a park multipolygon whose outer ring is two ways.
  const fixturePath = fileURLToPath(new URL('fixture.osm.pbf', import.meta.url));

  it('yields its tagged nodes, ways and multipolygons', async () => {
    const features = await readExtract(fixturePath);
    expect(features.map(({ properties, geometry }) => [properties.name, geometry.type])).toEqual([
      ['Café', 'Point'],
      ['Street', 'LineString'],
      ['Park', 'MultiPolygon'],
    ]);
  });

  it('is rejected if it is truncated', async () => {
    const path = createFile('a.osm.pbf', readFileSync(fixturePath).subarray(0, -10));
    await expect(readExtract(path)).rejects.toThrow('truncated or not in the OSM PBF format');
  });

  it('is rejected if it is in another format', async () => {
    const path = createFile('a.osm.pbf', '<html>Not found</html>');
    await expect(readExtract(path)).rejects.toThrow('truncated or not in the OSM PBF format');
  });
});

it('names a file that does not exist', async () => {
  const path = getPath('missing.osm.pbf');
  await expect(readExtract(path)).rejects.toThrow(`Cannot read the extract ${path}: ENOENT`);
});
