import type { Size } from '../geometry';

// Structures of ITU-T T.88, section 7.2 and annex D.
const FILE_SIGNATURE = Buffer.from([0x97, 0x4a, 0x42, 0x32, 0x0d, 0x0a, 0x1a, 0x0a]);
const SEQUENTIAL_FLAG = 0x01;
const UNKNOWN_PAGE_COUNT_FLAG = 0x02;
const SEGMENT_TYPE_MASK = 0x3f;
const LONG_PAGE_ASSOCIATION_FLAG = 0x40;
const REFERENCE_COUNT_SHIFT = 5;
const UINT32_BYTES = 4;
const PAGE_INFORMATION_SEGMENT = 48;
const END_OF_PAGE_SEGMENT = 49;
const END_OF_FILE_SEGMENT = 51;

interface Jbig2Stream extends Size {
  data: Buffer;
}

interface Segment {
  type: number;
  dataOffset: number;
  endOffset: number;
}

function readSegment(file: Buffer, offset: number): Segment {
  const flagsOffset = offset + UINT32_BYTES;
  const flags = file.readUInt8(flagsOffset);
  // Each reference takes one byte in a file of up to 256 segments.
  const referenceBytes = file.readUInt8(flagsOffset + 1) >> REFERENCE_COUNT_SHIFT;
  const pageAssociationBytes = flags & LONG_PAGE_ASSOCIATION_FLAG ? UINT32_BYTES : 1;
  const lengthOffset = flagsOffset + 2 + referenceBytes + pageAssociationBytes;
  const dataOffset = lengthOffset + UINT32_BYTES;
  return {
    type: flags & SEGMENT_TYPE_MASK,
    dataOffset,
    endOffset: dataOffset + file.readUInt32BE(lengthOffset),
  };
}

function readFirstPage(file: Buffer): Jbig2Stream | null {
  const flags = file.readUInt8(FILE_SIGNATURE.length);
  if (!(flags & SEQUENTIAL_FLAG)) return null;
  const pageCountBytes = flags & UNKNOWN_PAGE_COUNT_FLAG ? 0 : UINT32_BYTES;
  const startOffset = FILE_SIGNATURE.length + 1 + pageCountBytes;

  let size: Size | null = null;
  let offset = startOffset;
  while (offset < file.length) {
    const { type, dataOffset, endOffset } = readSegment(file, offset);
    if (type === END_OF_PAGE_SEGMENT || type === END_OF_FILE_SEGMENT) break;
    if (type === PAGE_INFORMATION_SEGMENT) {
      const width = file.readUInt32BE(dataOffset);
      size = { width, height: file.readUInt32BE(dataOffset + UINT32_BYTES) };
    }
    offset = endOffset;
  }
  return size && { ...size, data: file.subarray(startOffset, offset) };
}

/**
 * Strips a JBIG2 file to the segments that PDF's JBIG2Decode filter takes, so no decoder is needed.
 * Returns null if `bytes` is not a sequential JBIG2 file.
 */
export function extractJbig2Stream(bytes: Uint8Array): Jbig2Stream | null {
  if (!FILE_SIGNATURE.equals(bytes.subarray(0, FILE_SIGNATURE.length))) return null;
  try {
    return readFirstPage(Buffer.from(bytes));
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
