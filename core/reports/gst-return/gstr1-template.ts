// Sheet names, titles and headings of the GSTR-1 offline tool's Excel template, version 2.1.
import type { Workbook } from '@/core/export/workbook';
import type { CellType } from '@/core/export/workbook-styles';
import type { CellValue, Column, TypedCell } from '@/core/export/worksheet';
import { sumBy } from '@/core/money/arithmetic';

interface TemplateColumn extends Column {
  /** Rows 2 and 3 of the sheet: the sum of a numeric column, or the number of distinct texts. */
  summaryLabel?: string;
}

interface TemplateSheet {
  title: string;
  columns: TemplateColumn[];
}

function defineColumn(heading: string, type: CellType, width: number, summaryLabel?: string): TemplateColumn {
  return { heading, type, width, summaryLabel };
}

function defineAmountColumn(heading: string, summaryLabel?: string): TemplateColumn {
  return defineColumn(heading, 'plainAmount', 22, summaryLabel);
}

const INVOICE_NUMBER = defineColumn('Invoice Number', 'text', 21, 'No. of Invoices');
const INVOICE_DATE = defineColumn('Invoice date', 'date', 14);
// An invoice repeats its value on the row of each rate, so this column has no sum.
const INVOICE_VALUE = defineColumn('Invoice Value', 'plainAmount', 16);
const PLACE_OF_SUPPLY = defineColumn('Place Of Supply', 'text', 24);
const APPLICABLE_PERCENT = defineColumn('Applicable % of Tax Rate', 'number', 16);
const RATE = defineColumn('Rate', 'number', 9);
const TAXABLE_VALUE = defineAmountColumn('Taxable Value', 'Total Taxable Value');
const CESS = defineColumn('Cess Amount', 'plainAmount', 15, 'Total Cess');
const ECOMMERCE_GSTIN = defineColumn('E-Commerce GSTIN', 'text', 20);

const HSN_SHEET: TemplateSheet = {
  title: 'Summary For HSN(12)',
  columns: [
    defineColumn('HSN', 'text', 14, 'No. of HSN'),
    defineColumn('Description', 'text', 24),
    defineColumn('UQC', 'text', 17),
    defineColumn('Total Quantity', 'number', 12),
    defineAmountColumn('Total Value', 'Total Value'),
    RATE,
    TAXABLE_VALUE,
    defineAmountColumn('Integrated Tax Amount', 'Total Integrated Tax'),
    defineAmountColumn('Central Tax Amount', 'Total Central Tax'),
    defineAmountColumn('State/UT Tax Amount', 'Total State/UT Tax'),
    CESS,
  ],
};

const TEMPLATE_SHEETS = {
  'b2b,sez,de': {
    title: 'Summary For B2B, SEZ, DE (4A, 4B, 6B, 6C)',
    columns: [
      defineColumn('GSTIN/UIN of Recipient', 'text', 24, 'No. of Recipients'),
      defineColumn('Receiver Name', 'text', 28),
      INVOICE_NUMBER,
      INVOICE_DATE,
      INVOICE_VALUE,
      PLACE_OF_SUPPLY,
      defineColumn('Reverse Charge', 'text', 11),
      APPLICABLE_PERCENT,
      defineColumn('Invoice Type', 'text', 15),
      ECOMMERCE_GSTIN,
      RATE,
      TAXABLE_VALUE,
      CESS,
    ],
  },
  b2cl: {
    title: 'Summary For B2CL(5)',
    columns: [
      INVOICE_NUMBER,
      INVOICE_DATE,
      INVOICE_VALUE,
      PLACE_OF_SUPPLY,
      APPLICABLE_PERCENT,
      RATE,
      TAXABLE_VALUE,
      CESS,
      ECOMMERCE_GSTIN,
    ],
  },
  b2cs: {
    title: 'Summary For B2CS(7)',
    columns: [
      defineColumn('Type', 'text', 10),
      PLACE_OF_SUPPLY,
      APPLICABLE_PERCENT,
      RATE,
      TAXABLE_VALUE,
      CESS,
      ECOMMERCE_GSTIN,
    ],
  },
  exemp: {
    title: 'Summary For Nil rated, exempted and non GST outward supplies (8)',
    columns: [
      defineColumn('Description', 'text', 46),
      defineColumn('Nil Rated Supplies', 'plainAmount', 28, 'Total Nil Rated Supplies'),
      defineColumn(
        'Exempted(other than nil rated/non GST supply)',
        'plainAmount',
        28,
        'Total Exempted Supplies',
      ),
      defineColumn('Non-GST Supplies', 'plainAmount', 28, 'Total Non-GST Supplies'),
    ],
  },
  'hsn(b2b)': HSN_SHEET,
  'hsn(b2c)': HSN_SHEET,
  docs: {
    title: 'Summary of documents issued during the tax period (13)',
    columns: [
      defineColumn('Nature of Document', 'text', 30),
      defineColumn('Sr. No. From', 'text', 21),
      defineColumn('Sr. No. To', 'text', 21),
      defineColumn('Total Number', 'number', 18, 'Total Number'),
      defineColumn('Cancelled', 'number', 18, 'Total Cancelled'),
    ],
  },
} satisfies Record<string, TemplateSheet>;

type Gstr1SheetName = keyof typeof TEMPLATE_SHEETS;

function summarizeColumn({ type, summaryLabel }: TemplateColumn, values: CellValue[]): TypedCell {
  if (!summaryLabel) return { type, value: null };
  if (type === 'text') return { type: 'number', value: new Set(values).size };
  return { type, value: sumBy(values, Number) };
}

/** The offline tool reads the headings from row 4. */
export function writeGstr1Sheets(
  workbook: Workbook,
  rowsBySheet: Record<Gstr1SheetName, CellValue[][]>,
): void {
  for (const [name, { title, columns }] of Object.entries<TemplateSheet>(TEMPLATE_SHEETS)) {
    const rows = rowsBySheet[name as Gstr1SheetName];
    const summaries = columns.map((column, index) =>
      summarizeColumn(
        column,
        rows.map((row) => row[index] ?? null),
      ),
    );
    const labels = summaries.map(({ type }, index) => ({
      type,
      value: columns[index]?.summaryLabel ?? null,
    }));
    const sheet = workbook.addSheet({
      name,
      columns,
      titleRows: [
        { style: 'title', cells: [{ type: 'text', value: title }] },
        { style: 'label', cells: labels },
        { style: 'title', cells: summaries },
      ],
    });
    for (const row of rows) sheet.addRow(row);
  }
}
