export interface ElfInfo {
  /** The `DT_NEEDED` entries. */
  neededLibraries: string[];
  /** The smallest alignment of a `PT_LOAD` segment. A kernel with larger pages cannot load it. */
  loadAlignmentBytes: number;
}

interface Segment {
  type: number;
  offset: number;
  address: number;
  size: number;
  alignment: number;
}

/** The magic number, then ELFCLASS64 and ELFDATA2LSB. */
const ELF64_IDENTIFIER = Buffer.from('\x7fELF\x02\x01', 'latin1');
const PT_LOAD = 1;
const PT_DYNAMIC = 2;
const DT_NEEDED = 1;
const DT_STRTAB = 5;
const DYNAMIC_ENTRY_BYTES = 16;

/** Returns null unless `file` is a 64-bit little-endian ELF file. */
export function parseElf(file: Buffer): ElfInfo | null {
  if (!file.subarray(0, ELF64_IDENTIFIER.length).equals(ELF64_IDENTIFIER)) return null;
  const segments = readSegments(file);
  const loadSegments = segments.filter(({ type }) => type === PT_LOAD);
  const dynamicSegment = segments.find(({ type }) => type === PT_DYNAMIC);
  return {
    neededLibraries: dynamicSegment ? readNeededLibraries(file, dynamicSegment, loadSegments) : [],
    loadAlignmentBytes: Math.min(...loadSegments.map(({ alignment }) => alignment)),
  };
}

/** The offsets are those of the fields of `Elf64_Ehdr` and `Elf64_Phdr`. */
function readSegments(file: Buffer): Segment[] {
  const tableOffset = readUint64(file, 32);
  const entryBytes = file.readUInt16LE(54);
  const entryCount = file.readUInt16LE(56);
  return Array.from({ length: entryCount }, (_, index) => {
    const start = tableOffset + index * entryBytes;
    return {
      type: file.readUInt32LE(start),
      offset: readUint64(file, start + 8),
      address: readUint64(file, start + 16),
      size: readUint64(file, start + 32),
      alignment: readUint64(file, start + 48),
    };
  });
}

function readNeededLibraries(
  file: Buffer,
  dynamicSegment: Segment,
  loadSegments: Segment[],
): string[] {
  const entries = Array.from({ length: dynamicSegment.size / DYNAMIC_ENTRY_BYTES }, (_, index) => {
    const start = dynamicSegment.offset + index * DYNAMIC_ENTRY_BYTES;
    return { tag: readUint64(file, start), value: readUint64(file, start + 8) };
  });
  const stringsAddress = entries.find(({ tag }) => tag === DT_STRTAB)?.value ?? -1;
  const segment = loadSegments.find(
    ({ address, size }) => stringsAddress >= address && stringsAddress < address + size,
  );
  if (!segment) throw new Error(`DT_STRTAB address ${stringsAddress} is in no PT_LOAD segment.`);

  const stringsOffset = segment.offset + stringsAddress - segment.address;
  return entries
    .filter(({ tag }) => tag === DT_NEEDED)
    .map(({ value }) =>
      file.toString('utf8', stringsOffset + value, file.indexOf(0, stringsOffset + value)),
    );
}

function readUint64(file: Buffer, offset: number): number {
  return Number(file.readBigUInt64LE(offset));
}
