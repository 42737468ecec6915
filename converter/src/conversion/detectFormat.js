import { FailureReason } from '@chalkbell/functions/shared/coursewareUploads';
import { strFromU8, unzipSync } from 'fflate';

import { ConversionError } from './conversionError.js';

// This runs outside the sandbox, so its time and memory are linear in the file's size.
const MAX_ZIP_ENTRY_COUNT = 50_000;
const MAX_ZIP_METADATA_BYTES = 1024 ** 2;
const ODF_MANIFEST_NAME = 'META-INF/manifest.xml';

const PDF_HEADER_SEARCH_BYTES = 1024;
// [MS-CFB]: every stream starts at a multiple of the mini sector size.
const MINI_SECTOR_BYTES = 64;
// [MS-DOC] FibBase: wIdent and nFib, and the fEncrypted bit of the flags.
const WORD_FIB = { identifier: 0xa5ec, maxVersion: 0x0112, flagsOffset: 10, encryptedFlag: 0x0100 };
// [MS-PPT] CurrentUserAtom: size, and the headerToken of an encrypted file.
const ENCRYPTED_PPT_MARKER = Buffer.from('14000000dfc4d1f3', 'hex');

const FORMAT_BY_ODF_TYPE = new Map([
  ['application/vnd.oasis.opendocument.presentation', 'odp'],
  ['application/vnd.oasis.opendocument.text', 'odt'],
]);

/** Lists every entry, and inflates only OpenDocument's two small metadata entries. */
function readZip(bytes) {
  const names = [];
  const unreadNames = new Set(['mimetype', ODF_MANIFEST_NAME]);
  function selectEntry({ name, size, originalSize }) {
    if (names.push(name) > MAX_ZIP_ENTRY_COUNT) throw new Error('too many ZIP entries');
    return unreadNames.delete(name) && Math.max(size, originalSize) <= MAX_ZIP_METADATA_BYTES;
  }
  try {
    const entries = unzipSync(bytes, { filter: selectEntry });
    return { names, readText: name => strFromU8(entries[name] ?? new Uint8Array()) };
  } catch (error) {
    throw new ConversionError(FailureReason.DAMAGED, error.message);
  }
}

function detectZipFormat(bytes) {
  const { names, readText } = readZip(bytes);
  if (names.some(name => name.startsWith('ppt/'))) return 'pptx';
  if (names.some(name => name.startsWith('word/'))) return 'docx';
  if (readText(ODF_MANIFEST_NAME).includes(':encryption-data')) {
    throw new ConversionError(FailureReason.PASSWORD_PROTECTED);
  }
  return FORMAT_BY_ODF_TYPE.get(readText('mimetype').trim());
}

function isEncryptedWordFile(bytes) {
  for (let offset = 0; offset + MINI_SECTOR_BYTES <= bytes.length; offset += MINI_SECTOR_BYTES) {
    const isFib =
      bytes.readUInt16LE(offset) === WORD_FIB.identifier &&
      bytes.readUInt16LE(offset + 2) <= WORD_FIB.maxVersion;
    if (isFib)
      return (bytes.readUInt16LE(offset + WORD_FIB.flagsOffset) & WORD_FIB.encryptedFlag) > 0;
  }
  return false;
}

/** A compound file holds a doc, a ppt, or an encrypted docx or pptx. */
function detectCompoundFormat(bytes, claimedKind) {
  const hasStream = name => bytes.includes(name, 0, 'utf16le');
  const isDoc = hasStream('WordDocument');
  const isPpt = hasStream('PowerPoint Document');
  if (
    hasStream('EncryptedPackage') ||
    (isDoc && isEncryptedWordFile(bytes)) ||
    (isPpt && bytes.includes(ENCRYPTED_PPT_MARKER))
  ) {
    throw new ConversionError(FailureReason.PASSWORD_PROTECTED);
  }
  // One embeds the other, and only the name tells which.
  if (isDoc && isPpt) return claimedKind === 'slides' ? 'ppt' : 'doc';
  if (isDoc) return 'doc';
  if (isPpt) return 'ppt';
  if (hasStream('Workbook')) return undefined;
  throw new ConversionError(FailureReason.DAMAGED, 'the compound file has no known stream');
}

function detectFormat(bytes, claimedKind) {
  const header = bytes.toString('latin1', 0, PDF_HEADER_SEARCH_BYTES);
  if (header.startsWith('PK\x03\x04')) return detectZipFormat(bytes);
  if (header.startsWith('\xd0\xcf\x11\xe0')) return detectCompoundFormat(bytes, claimedKind);
  if (header.startsWith('{\\rtf')) return 'rtf';
  if (header.startsWith('\x89PNG')) return 'png';
  if (header.startsWith('\xff\xd8\xff')) return 'jpg';
  if (header.includes('%PDF-')) return 'pdf';
  throw new ConversionError(FailureReason.DAMAGED, 'the file has no known signature');
}

/** Returns the usual extension of the document in `bytes`, or throws a ConversionError. */
export function detectDocumentFormat(bytes, claimedKind) {
  const format = detectFormat(bytes, claimedKind);
  if (!format) throw new ConversionError(FailureReason.UNSUPPORTED_TYPE);
  return format;
}
