import * as z from 'zod';
import { categoryId, pageQuery, queryInt, text, timestamp } from '../fields';
import { codePages, importFields, importStatuses } from '../import-rules';
import { limits } from '../limits';

const columnChoices = z.partialRecord(z.enum(importFields), z.string().nullable());
export type ColumnChoices = z.infer<typeof columnChoices>;

function parseColumns(json: string, context: z.RefinementCtx): ColumnChoices {
  try {
    return columnChoices.parse(JSON.parse(json));
  } catch {
    context.addIssue(`Send JSON from field to header. The fields are ${importFields.join(', ')}`);
    return z.NEVER;
  }
}

export const importOptions = z.object({
  categoryId: categoryId.optional().describe('For new products whose category is unknown'),
  columns: text(8000)
    .transform(parseColumns)
    .optional()
    .describe('JSON from field to header, over what is recognised. Null leaves a field out'),
  sheet: z.string().max(100).optional().describe('The name of a sheet in an XLSX'),
  codePage: z.enum(codePages).default('cp1252').describe('For a CSV that is not Unicode'),
  rows: queryInt(0, limits.importRows)
    .default(limits.importRows)
    .describe('How many rows the reply holds'),
});
export type ImportOptions = z.output<typeof importOptions>;

const importValues = z
  .object({
    name: z.string(),
    sku: z.string().nullable(),
    barcode: z.string().nullable(),
    price: z.number(),
    compareAt: z.number().nullable(),
    cost: z.number().nullable(),
    onHand: z.number(),
    lowStockThreshold: z.number(),
    categoryId: z.string(),
    active: z.boolean(),
    archived: z.boolean(),
    description: z.string(),
    tags: z.array(z.string()),
  })
  .partial();
export type ImportValues = z.infer<typeof importValues>;

export const importRow = z.object({
  row: z.number().describe('As a spreadsheet numbers it'),
  status: z.enum(importStatuses),
  name: z.string().nullable(),
  sku: z.string().nullable(),
  productId: z.string().nullable().describe('The product that it matched'),
  before: importValues.describe('The present values of the fields that change'),
  after: importValues.describe('What will be written'),
  notes: z.array(z.string()),
  reason: z.string().nullable().describe('Why it is skipped'),
});
export type ImportRow = z.infer<typeof importRow>;

export const importRowQuery = pageQuery.extend({
  status: z.enum(importStatuses).optional(),
  noted: z.stringbool().optional().describe('Whether the row has a note'),
});
export type ImportRowQuery = z.output<typeof importRowQuery>;

const importCounts = z.object({
  new: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  skipped: z.number(),
});
export type ImportCounts = z.infer<typeof importCounts>;

export const importPreview = z.object({
  id: z.string(),
  columns: z.record(z.string(), z.string()).describe('From field to header'),
  headers: z.array(z.object({ name: z.string(), example: z.string() })),
  sheets: z.array(z.string()).describe('The sheets of an XLSX that hold something'),
  sheet: z.string().nullable(),
  codePage: z.enum(codePages).nullable().describe('Null when the text was Unicode'),
  counts: importCounts,
  notedRows: z.number(),
  warnings: z.array(z.string()).describe('About the file as a whole'),
  appliedBefore: timestamp.nullable().describe('When this same file was last applied'),
  rows: z.array(importRow),
});
export type ImportPreview = z.infer<typeof importPreview>;

export const importResult = z.object({
  counts: importCounts,
  batchId: z.string().nullable().describe('Null when no stock changed'),
  keptStock: z
    .array(
      z.object({
        row: z.number(),
        productId: z.string(),
        name: z.string(),
        onHand: z.number(),
        inFile: z.number(),
      }),
    )
    .describe('Products whose stock moved after the preview, and was not overwritten'),
});
export type ImportResult = z.infer<typeof importResult>;
