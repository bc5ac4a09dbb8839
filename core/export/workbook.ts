import JSZip from 'jszip';

import { concatenateBytes } from '@/core/bytes/concatenate-bytes';

import { escapeXml, SharedStrings } from './shared-strings';
import { createStylesXml, SPREADSHEET_NAMESPACE, XML_DECLARATION } from './workbook-styles';
import { type SheetOptions, Worksheet } from './worksheet';
import { type ProgressCallback, streamZip } from './zip-stream';

const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export const XLSX_MIME_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;

/** A file under xl/. `kind` names both its content type and its relationship type. */
interface WorkbookPart {
  path: string;
  kind: 'worksheet' | 'styles' | 'sharedStrings';
  bytes: Uint8Array;
}

function createRelationshipsXml(targets: { path: string; kind: string }[]): string {
  const relationships = targets.map(
    ({ path, kind }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${kind}" Target="${path}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${relationships.join('')}</Relationships>`;
}

function createContentTypesXml(parts: WorkbookPart[]): string {
  const overrides = [{ path: 'workbook.xml', kind: 'sheet.main' }, ...parts].map(
    ({ path, kind }) => `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${kind}+xml"/>`,
  );
  return (
    `${XML_DECLARATION}<Types xmlns="${PACKAGE_NAMESPACE}/content-types">` +
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
    `<Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`
  );
}

function createWorkbookXml(sheets: Worksheet[]): string {
  const entries = sheets.map(
    ({ name }, index) => `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return (
    `${XML_DECLARATION}<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">` +
    `<bookViews><workbookView/></bookViews><sheets>${entries.join('')}</sheets></workbook>`
  );
}

/** Writes an .xlsx file with typed cells, column widths and frozen headings. */
export class Workbook {
  private readonly sheets: Worksheet[] = [];
  private readonly sharedStrings = new SharedStrings();

  addSheet(options: SheetOptions): Worksheet {
    const sheet = new Worksheet(options, this.sharedStrings);
    this.sheets.push(sheet);
    return sheet;
  }

  /** Call it once, after the last row. */
  async generateBytes(onProgress: ProgressCallback = async () => {}): Promise<Uint8Array<ArrayBuffer>> {
    const textEncoder = new TextEncoder();
    const parts: WorkbookPart[] = [
      ...this.sheets.map((sheet, index): WorkbookPart => {
        return { path: `worksheets/sheet${index + 1}.xml`, kind: 'worksheet', bytes: sheet.takeBytes() };
      }),
      { path: 'styles.xml', kind: 'styles', bytes: textEncoder.encode(createStylesXml()) },
      {
        path: 'sharedStrings.xml',
        kind: 'sharedStrings',
        bytes: textEncoder.encode(this.sharedStrings.createXml()),
      },
    ];

    const zip = new JSZip();
    const files: [string, string | Uint8Array][] = [
      ['[Content_Types].xml', createContentTypesXml(parts)],
      ['_rels/.rels', createRelationshipsXml([{ path: 'xl/workbook.xml', kind: 'officeDocument' }])],
      ['xl/workbook.xml', createWorkbookXml(this.sheets)],
      ['xl/_rels/workbook.xml.rels', createRelationshipsXml(parts)],
      ...parts.map(({ path, bytes }): [string, Uint8Array] => [`xl/${path}`, bytes]),
    ];
    for (const [path, content] of files) zip.file(path, content, { createFolders: false });

    const chunks: Uint8Array[] = [];
    await streamZip(
      zip,
      // Without streamFiles, JSZip emits nothing until a whole sheet is compressed, so it could not pause.
      { compression: 'DEFLATE', compressionOptions: { level: 1 }, streamFiles: true },
      (chunk) => chunks.push(chunk),
      onProgress,
    );
    return concatenateBytes(chunks);
  }
}
