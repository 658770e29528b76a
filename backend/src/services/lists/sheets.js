// Reads a spreadsheet, whose columns are known by their headings. Google Takeout's CSV is one.
import { foldText } from '../../../../domain/text.js';
import { isBlank, MOST_TITLE_ROWS, splitCsv } from '../tables.js';
import { readLines } from './lines.js';
import { columnNamed, ListProblem, oneLine, requireFewRows, rowOf } from './rows.js';

const columnsOf = (cells) => cells.map((cell) => columnNamed(oneLine(cell)));

/** A title above the table can be the word "Places" too, so a row that names two columns is looked for first. */
const HEADING_TESTS = [2, 1].map((fewest) => (cells) => {
  const columns = new Set(columnsOf(cells).filter(Boolean));
  return columns.size >= fewest && (columns.has('name') || (columns.has('lat') && columns.has('lng')));
});

const TOTAL = /^(grand |sub ?)?(totals?|totale|totaal|sum|summe|gesamt(summe)?|suma|somme)$/;

/** The sum under a budget's column. A filling station of that name has an address, a position or a link. */
const isTotal = ({ title, address, point, link }) => TOTAL.test(foldText(title)) && !address && !point && !link;

function rowsUnder(table, isHeadingRow) {
  const first = table.findIndex(isHeadingRow);
  const columns = columnsOf(table[first]);
  const body = [...table.entries()].filter(([i, cells]) => i > first && !isBlank(cells));
  // Tables that were joined repeat their headings.
  const filled = body.filter(([, cells]) => cells.join() !== table[first].join());
  requireFewRows(filled.length);
  if (columns.length === 1) return filled.flatMap(([, cells]) => readLines([cells.join(', ')]));
  return filled.flatMap(([i, cells]) => {
    // An unquoted comma moves every later cell into the wrong column.
    if (!isBlank(cells.slice(columns.length))) throw new ListProblem('extraCells', { row: i + 1 });
    const row = rowOf(cells.map((cell, column) => [columns[column], cell]));
    return row && !isTotal(row) ? row : [];
  });
}

/** The rows of a CSV, or nothing if it has no headings. */
export function readCsv(text) {
  for (const isHeadingRow of HEADING_TESTS) {
    const table = splitCsv(text, isHeadingRow);
    if (table?.openQuoteRow) throw new ListProblem('openQuote', { row: table.openQuoteRow });
    if (table) return rowsUnder(table.rows, isHeadingRow);
  }
  return undefined;
}

/** A table with no headings can be read only if it is one column, such as of names. */
export function readOneColumn(table) {
  const filled = table.map((cells) => cells.filter((cell) => cell.trim()));
  if (filled.some((cells) => cells.length > 1)) throw new ListProblem('noHeadings');
  return readLines(filled.flat());
}

/** Every sheet that has headings is read, since people keep one for each city. */
export async function readWorkbook(bytes) {
  const { default: readExcelFile } = await import('read-excel-file/universal');
  const tables = (await readExcelFile(new Blob([bytes]))).map(({ data }) =>
    data.filter((cells) => cells.some((cell) => cell !== null)).map((cells) => cells.map((cell) => `${cell ?? ''}`)),
  );
  const headed = tables.flatMap((table) => {
    const isHeadingRow = HEADING_TESTS.find((test) => table.slice(0, MOST_TITLE_ROWS).some(test));
    return isHeadingRow ? [rowsUnder(table, isHeadingRow)] : [];
  });
  return headed.length > 0 ? headed.flat() : readOneColumn(tables[0]);
}
