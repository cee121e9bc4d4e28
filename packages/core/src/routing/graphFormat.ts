import Flatbush from 'flatbush';
import type { WalkingGraph } from './walkingGraph.types';

/*
 * The asset is a little-endian Uint32 header (the signature, then each section's byte length)
 * followed by the sections, each aligned to 8 bytes so that it can be viewed without a copy.
 */

/** "RWG1" in ASCII. Increment the digit when the layout changes. */
const SIGNATURE = 0x31475752;
const ALIGNMENT_BYTES = 8;

const ARRAY_TYPES = {
  nodeCoordinates: Int32Array,
  nodeArcOffsets: Uint32Array,
  outgoingArcs: Uint32Array,
  arcSources: Uint32Array,
  edgeLengthsMeters: Float32Array,
  edgePointOffsets: Uint32Array,
  pointCoordinates: Int32Array,
  edgeKindIndices: Uint8Array,
  edgeNameIndices: Uint32Array,
  nameOffsets: Uint32Array,
  nameBytes: Uint8Array,
};

type ArrayName = keyof typeof ARRAY_TYPES;
const ARRAY_NAMES = Object.keys(ARRAY_TYPES) as ArrayName[];

/** One section for each array, and a last one for the spatial index. */
const SECTION_COUNT = ARRAY_NAMES.length + 1;
const HEADER_LENGTH = 1 + SECTION_COUNT;
const HEADER_BYTE_LENGTH = HEADER_LENGTH * Uint32Array.BYTES_PER_ELEMENT;

function alignOffset(byteOffset: number): number {
  return Math.ceil(byteOffset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

/** Returns the byte offset of each section, followed by the asset's total byte length. */
function getSectionOffsets(byteLengths: Iterable<number>): number[] {
  let offset = alignOffset(HEADER_BYTE_LENGTH);
  const offsets = [offset];
  for (const byteLength of byteLengths) {
    offset = alignOffset(offset + byteLength);
    offsets.push(offset);
  }
  return offsets;
}

export function encodeWalkingGraph(graph: WalkingGraph): Uint8Array<ArrayBuffer> {
  const { data, byteOffset } = graph.spatialIndex;
  const sections = [
    ...ARRAY_NAMES.map((name) => graph[name]).map(
      (array) => new Uint8Array(array.buffer, array.byteOffset, array.byteLength),
    ),
    new Uint8Array(data, byteOffset),
  ];
  const byteLengths = sections.map((section) => section.byteLength);
  const offsets = getSectionOffsets(byteLengths);

  const bytes = new Uint8Array(offsets[SECTION_COUNT]!);
  new Uint32Array(bytes.buffer, 0, HEADER_LENGTH).set([SIGNATURE, ...byteLengths]);
  sections.forEach((section, index) => bytes.set(section, offsets[index]));
  return bytes;
}

/** Creates views on `buffer`. Its running time does not depend on the size of the graph. */
export function decodeWalkingGraph(buffer: ArrayBuffer): WalkingGraph {
  if (buffer.byteLength < HEADER_BYTE_LENGTH || new Uint32Array(buffer, 0, 1)[0] !== SIGNATURE) {
    throw new Error('buffer does not start with the walking graph signature "RWG1"');
  }
  const byteLengths = new Uint32Array(buffer, 0, HEADER_LENGTH).subarray(1);
  const offsets = getSectionOffsets(byteLengths);
  if (buffer.byteLength !== offsets[SECTION_COUNT]) {
    throw new Error(
      `buffer must have ${offsets[SECTION_COUNT]} bytes, received ${buffer.byteLength}`,
    );
  }

  const arrays = ARRAY_NAMES.map((name, index) => {
    const ArrayType = ARRAY_TYPES[name];
    const length = byteLengths[index]! / ArrayType.BYTES_PER_ELEMENT;
    return [name, new ArrayType(buffer, offsets[index], length)];
  });
  return {
    ...(Object.fromEntries(arrays) as Pick<WalkingGraph, ArrayName>),
    spatialIndex: Flatbush.from(buffer, offsets[SECTION_COUNT - 1]),
  };
}
