import type { ImportField } from '@marketplace/contract';
import { limits } from '@marketplace/contract/limits';
import { fold } from '@marketplace/contract/matching';
import { currencyDigits, formatMoney } from '@marketplace/contract/money';
import { isStorable } from '@marketplace/contract/storable';
import { unguardText } from '../text-guard';
import type { Layout } from './columns';
import { type Cell, cellText, excerpt, type Line } from './grid';
import { blankWords, noWords, yesWords } from './headers';
import { plainText } from './html';
import { type Digits, type MarkRule, provenMark, readDigits, scale } from './numbers';

export const MONEY_FIELDS = ['price', 'salePrice', 'compareAt', 'cost'] as const;
const COUNT_FIELDS = ['onHand', 'newOnHand', 'exportedOnHand', 'lowStockThreshold'] as const;
type MoneyField = (typeof MONEY_FIELDS)[number];
type CountField = (typeof COUNT_FIELDS)[number];

const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|ERROR!|#+)$/;
const ROUNDED_CODE = /^\d([.,]\d+)?E\+\d+$/i;
/** Digits that a number format gave thousands marks or zero decimals: 10,001 or 10001.0. */
const FORMATTED_CODE = /^(?=.*\D)(\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:[.,]00?)?$/;

/** What holds for all the cells of a file. */
export interface SheetRules {
  layout: Layout;
  currency: string;
  places: number;
  marks: Partial<Record<ImportField, MarkRule>>;
}

export function sheetRules(lines: Line[], layout: Layout, currency: string): SheetRules {
  const places = currencyDigits(currency);
  const cellsOf = (field: ImportField): Cell[] => {
    const index = layout.columns[field];
    return index === undefined ? [] : lines.map(({ cells }) => cells[index] ?? '');
  };
  const marks: SheetRules['marks'] = {};
  const ourOwn = layout.source === 'ours' && places === 3 ? 'decimal' : undefined;
  for (const field of MONEY_FIELDS) {
    marks[field] = provenMark(cellsOf(field)) ?? (places === 0 ? 'thousands' : ourOwn);
  }
  // Whole numbers rarely prove a mark, so the prices beside them may. Loyverse writes 10 as 10.000.
  const fallback = layout.source === 'loyverse' ? 'decimal' : provenMark(cellsOf('price'));
  for (const field of COUNT_FIELDS) marks[field] = provenMark(cellsOf(field)) ?? fallback;
  return { layout, currency, places, marks };
}

/** Reads one line's cells. Each gives undefined for a blank, and for a fault, which it records. */
export class CellReader {
  readonly notes: string[] = [];
  readonly faults: string[] = [];

  constructor(
    private readonly rules: SheetRules,
    private readonly cells: Cell[],
  ) {}

  text(field: ImportField): string | undefined {
    const text = cellText(this.cell(field));
    if (!text) return undefined;
    if (!isStorable(text)) return this.fault(field, 'has a character that cannot be saved');
    if (this.rules.layout.source !== 'ours' && SPREADSHEET_ERROR.test(text)) {
      return this.fault(field, 'is a spreadsheet error');
    }
    return unguardText(text).trim() || undefined;
  }

  /** Text for one line: breaks, tabs and no-break spaces become plain spaces. */
  line(field: ImportField): string | undefined {
    const text = this.text(field);
    if (!text || this.rules.layout.source === 'ours') return text;
    if (/[\r\n]/.test(text)) this.note(field, 'has several lines, which are joined');
    return text.replace(/[\p{Cc}\u00a0]+/gu, ' ').trim();
  }

  /** Our export holds plain text, even where that looks like HTML. */
  prose(field: ImportField): string | undefined {
    const { source } = this.rules.layout;
    const written = this.text(field);
    if (!written || source === 'ours') return written;
    const text = written.replace(source === 'woocommerce' ? /\r\n?|\\n/g : /\r\n?/g, '\n');
    return plainText(text) || undefined;
  }

  code(field: 'sku' | 'barcode'): string | undefined {
    const cell = this.cell(field);
    if (cell instanceof Date) return this.fault(field, 'was turned into a date by a spreadsheet');
    if (typeof cell === 'number' ? cell >= 1e15 : ROUNDED_CODE.test(cell)) {
      this.note(field, 'was rounded by a spreadsheet, so it is left out');
      return undefined;
    }
    if (this.rules.layout.source !== 'ours' && this.isBlank(field)) return undefined;
    const code = this.unformatted(field, this.text(field));
    return code && code.length > limits.productCode
      ? this.fault(field, `has more than ${limits.productCode} characters`)
      : code;
  }

  money(field: MoneyField): number | undefined {
    const { places, currency } = this.rules;
    const digits = this.digits(field);
    if (!digits) return undefined;
    const { value, exact } = scale(digits, places);
    const isPrice = field === 'price' || field === 'salePrice';
    if (value < 0 || (isPrice && value === 0)) return this.fault(field, 'is not more than 0');
    if (value > limits.price) return this.fault(field, 'is too large');
    if (exact) return value;
    // A formula leaves long fractions. Three typed decimals are more likely a thousands mark.
    if (field !== 'cost' && typeof this.cell(field) === 'string' && digits.fraction.length <= 3) {
      return this.fault(field, `has more than ${places} decimals`);
    }
    this.note(field, `is rounded to ${formatMoney(value, currency)}`);
    return value;
  }

  count(field: CountField): number | undefined {
    // A WooCommerce variation can leave its stock to its parent.
    if (this.cell(field) === 'parent') return undefined;
    const digits = this.digits(field);
    if (!digits) return undefined;
    const { value, exact } = scale(digits, 0);
    if (!exact) return this.fault(field, 'is not a whole number');
    const most = this.rules.layout.source === 'ours' ? limits.onHand : limits.quantity;
    if (value > (field === 'lowStockThreshold' ? limits.quantity : most)) {
      return this.fault(field, 'is too large');
    }
    if (value < 0) this.note(field, 'is negative, so it becomes 0');
    return Math.max(0, value);
  }

  flag(field: ImportField): boolean | undefined {
    if (this.isBlank(field)) return undefined;
    // WooCommerce's flags are numbers, which a spreadsheet may save as 1.0 or −1.
    const word = fold(cellText(this.cell(field)))
      .replace('−', '-')
      .replace(/[.,]0*$/, '');
    if (yesWords.includes(word) || noWords.includes(word)) return yesWords.includes(word);
    return this.fault(field, 'is neither yes nor no');
  }

  note(field: ImportField, remark: string): void {
    this.notes.push(this.sentence(field, remark));
  }

  /** A barcode is surely its digits. A SKU may really be written that way. */
  private unformatted(field: 'sku' | 'barcode', code?: string): string | undefined {
    const whole = code && this.rules.layout.source !== 'ours' && FORMATTED_CODE.exec(code)?.[1];
    if (!whole) return code;
    if (field === 'barcode') return whole.replace(/\D/g, '');
    this.note(field, 'looks like a formatted number, and is kept as it is written');
    return code;
  }

  private digits(field: ImportField): Digits | undefined {
    if (this.isBlank(field)) return undefined;
    const cell = this.cell(field);
    const digits = readDigits(cell, this.rules.marks[field]);
    if (digits !== 'ambiguous') return digits ?? this.fault(field, 'is not a number');
    const plain = cellText(cell).replace(/\D/g, '');
    return this.fault(field, `could be ${plain} or have decimals. Write it with no thousands mark`);
  }

  private cell(field: ImportField): Cell {
    const index = this.rules.layout.columns[field];
    return index === undefined ? '' : (this.cells[index] ?? '');
  }

  private isBlank(field: ImportField): boolean {
    const cell = this.cell(field);
    return cell === '' || (typeof cell === 'string' && blankWords.includes(cell.toLowerCase()));
  }

  private sentence(field: ImportField, remark: string): string {
    const { headers, columns } = this.rules.layout;
    return `${headers[columns[field] ?? -1]} "${excerpt(cellText(this.cell(field)))}" ${remark}`;
  }

  private fault(field: ImportField, remark: string): undefined {
    this.faults.push(this.sentence(field, remark));
    return undefined;
  }
}
