// The layout of a WOFF 1.0 file: https://www.w3.org/TR/WOFF/
const HEADER_BYTES = 44;
const ENTRY_BYTES = 20;
const SFNT_HEADER_BYTES = 12;
const SFNT_ENTRY_BYTES = 16;
const HEADER_OFFSETS = { length: 8, tableCount: 12, sfntLength: 16 };
const ENTRY_OFFSETS = { dataOffset: 4, storedLength: 8, originalLength: 12 };

const alignToWord = (length: number) => Math.ceil(length / 4) * 4;

/** Returns a copy of `woff` without the table `tag`. Each table is compressed on its own, so the others are copied. */
export function removeWoffTable(woff: Buffer, tag: string): Buffer {
  const entries = Array.from({ length: woff.readUInt16BE(HEADER_OFFSETS.tableCount) }, (_, index) => {
    const start = HEADER_BYTES + index * ENTRY_BYTES;
    return Buffer.from(woff.subarray(start, start + ENTRY_BYTES));
  }).filter((entry) => entry.toString('latin1', 0, tag.length) !== tag);

  let length = HEADER_BYTES + entries.length * ENTRY_BYTES;
  let sfntLength = SFNT_HEADER_BYTES + entries.length * SFNT_ENTRY_BYTES;
  const tables = entries.map((entry) => {
    const start = entry.readUInt32BE(ENTRY_OFFSETS.dataOffset);
    const storedLength = entry.readUInt32BE(ENTRY_OFFSETS.storedLength);
    entry.writeUInt32BE(length, ENTRY_OFFSETS.dataOffset);
    length += alignToWord(storedLength);
    sfntLength += alignToWord(entry.readUInt32BE(ENTRY_OFFSETS.originalLength));
    return Buffer.concat([woff.subarray(start, start + storedLength)], alignToWord(storedLength));
  });

  const header = Buffer.from(woff.subarray(0, HEADER_BYTES));
  header.writeUInt32BE(length, HEADER_OFFSETS.length);
  header.writeUInt16BE(entries.length, HEADER_OFFSETS.tableCount);
  header.writeUInt32BE(sfntLength, HEADER_OFFSETS.sfntLength);
  return Buffer.concat([header, ...entries, ...tables]);
}
