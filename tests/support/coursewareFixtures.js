import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';
import { strToU8, zipSync } from 'fflate';

// Each function writes a small file into `directory`, and resolves to its path.

// The colors of pages repeat this sequence.
const PAGE_COLORS = [
  [220, 40, 40],
  [40, 160, 60],
  [40, 80, 220],
];

export const getPageColor = index => PAGE_COLORS[index % PAGE_COLORS.length];

const ODF_NAMESPACES = [
  ...['office', 'style', 'text', 'script', 'presentation', 'manifest'].map(name => [name, name]),
  ['draw', 'drawing'],
  ['svg', 'svg-compatible'],
  ['fo', 'xsl-fo-compatible'],
]
  .map(([prefix, name]) => `xmlns:${prefix}="urn:oasis:names:tc:opendocument:xmlns:${name}:1.0"`)
  .concat('xmlns:xlink="http://www.w3.org/1999/xlink"')
  .concat(
    'xmlns:dom="http://www.w3.org/2001/xml-events" xmlns:ooo="http://openoffice.org/2004/office"'
  )
  .join(' ');

export async function writeFixture(directory, name, content) {
  const filePath = path.join(directory, name);
  await writeFile(filePath, content);
  return filePath;
}

/** The pages are A4 and filled with their colors, or white with `text` in a font that is not embedded. */
export function createPdf(directory, { name = 'lesson.pdf', pageCount = 3, text } = {}) {
  const createContent = index =>
    text
      ? `BT /F1 200 Tf 97 400 Td <${Buffer.from(text, 'utf16le').swap16().toString('hex')}> Tj ET`
      : `${getPageColor(index)
          .map(value => value / 255)
          .join(' ')} rg 0 0 595 842 re f`;
  const indexes = Array.from({ length: pageCount }, (_, index) => index);
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pageCount}/Kids[${indexes.map(index => `${4 + 2 * index} 0 R`).join(' ')}]>>`,
    `<</Type/Font/Subtype/Type0/BaseFont/STSong-Light/Encoding/UniGB-UCS2-H/DescendantFonts[
      <</Type/Font/Subtype/CIDFontType0/BaseFont/STSong-Light
      /CIDSystemInfo<</Registry(Adobe)/Ordering(GB1)/Supplement 2>>
      /FontDescriptor<</Type/FontDescriptor/FontName/STSong-Light/Flags 6>>>>]>>`,
    ...indexes.flatMap(index => [
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Resources<</Font<</F1 3 0 R>>>>/Contents ${5 + 2 * index} 0 R>>`,
      `<</Length ${createContent(index).length}>>stream\n${createContent(index)}\nendstream`,
    ]),
  ];

  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
  return writeFixture(directory, name, body + table + trailer);
}

/** `type` is "text", "presentation" or "spreadsheet". `files` adds XML entries by their paths. */
export function createOpenDocument(directory, name, { type, body, scripts = '', files = {} }) {
  const mimeType = `application/vnd.oasis.opendocument.${type}`;
  const fillStyles = PAGE_COLORS.map(
    (color, index) => `<style:style style:name="fill${index}" style:family="graphic">
      <style:graphic-properties draw:fill="solid" draw:fill-color="#${Buffer.from(color).toString('hex')}"/>
    </style:style>`
  );
  const entries = {
    'content.xml': `<office:document-content ${ODF_NAMESPACES} office:version="1.2">${scripts}
      <office:automatic-styles>${fillStyles.join('')}
        <style:style style:name="large" style:family="paragraph">
          <style:paragraph-properties fo:break-before="page"/>
          <style:text-properties fo:font-size="150pt" style:font-size-asian="150pt"/>
        </style:style>
      </office:automatic-styles>
      <office:body><office:${type}>${body}</office:${type}></office:body>
    </office:document-content>`,
    ...files,
  };
  const manifest = [['/', mimeType], ...Object.keys(entries).map(entry => [entry, 'text/xml'])]
    .map(
      ([entry, mediaType]) =>
        `<manifest:file-entry manifest:full-path="${entry}" manifest:media-type="${mediaType}"/>`
    )
    .join('');
  entries['META-INF/manifest.xml'] =
    `<manifest:manifest ${ODF_NAMESPACES} manifest:version="1.2">${manifest}</manifest:manifest>`;

  const archive = zipSync({
    mimetype: [strToU8(mimeType), { level: 0 }],
    ...Object.fromEntries(Object.entries(entries).map(([entry, xml]) => [entry, strToU8(xml)])),
  });
  return writeFixture(directory, name, archive);
}

/** Saves the OpenDocument file at `filePath` in the format of `extension`, beside it. */
export async function saveAs(filePath, extension) {
  const { dir, name, ext } = path.parse(filePath);
  if (ext === `.${extension}`) return filePath;
  const profile = `-env:UserInstallation=file://${dir}/profile`;
  await execa('soffice', [
    profile,
    '--headless',
    '--convert-to',
    extension,
    '--outdir',
    dir,
    filePath,
  ]);
  return path.join(dir, `${name}.${extension}`);
}

/** Three slides, each covered with its color. */
export async function createDeck(directory, extension = 'pptx') {
  const slides = PAGE_COLORS.map(
    (_color, index) => `<draw:page>
      <draw:rect draw:style-name="fill${index}" svg:x="0cm" svg:y="0cm" svg:width="28cm" svg:height="21cm"/>
    </draw:page>`
  );
  const content = { type: 'presentation', body: slides.join('') };
  return saveAs(await createOpenDocument(directory, 'deck.odp', content), extension);
}

/** One page for each of `texts`, in very large type. */
export async function createTextDocument(directory, extension, texts) {
  const body = texts.map(text => `<text:p text:style-name="large">${text}</text:p>`).join('');
  return saveAs(
    await createOpenDocument(directory, 'essay.odt', { type: 'text', body }),
    extension
  );
}

/** `sources` are FFmpeg filter graphs, and `args` are output options. */
export async function createWithFfmpeg(directory, name, sources, args = []) {
  const filePath = path.join(directory, name);
  const inputs = sources.flatMap(source => ['-f', 'lavfi', '-i', source]);
  await execa('ffmpeg', ['-v', 'error', ...inputs, ...args, filePath]);
  return filePath;
}

/** A test pattern with a tone. */
export function createVideo(directory, { name = 'clip.mp4', durationSec = 2 } = {}) {
  const sources = ['testsrc=size=160x90:rate=10', 'sine'];
  return createWithFfmpeg(directory, name, sources, ['-t', String(durationSec)]);
}
