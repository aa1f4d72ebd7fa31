import { buffer } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/node';
import { findColumns } from '../columns.js';
import { tableFromGrid } from './grid.js';
import { openBytes } from './text.js';

const textOf = (cell) => String(cell ?? '');

/** Every sheet that lists places; when none does, the first, so that the operator hears what it lacks. */
export async function readWorkbook(file, { column }) {
  const sheets = await readExcelFile(await buffer(openBytes(file)));
  const tables = await Promise.all(
    sheets.map(({ sheet, data }) => {
      const grid = data.map((cells) => cells.map(textOf)).values();
      return tableFromGrid(grid, column, (number) => (sheets.length > 1 ? `${sheet}!${number}` : `${number}`));
    }),
  );
  const withPlaces = tables.filter(({ headings }) => {
    const { name, lat } = findColumns(headings, column);
    return name.length > 0 && lat.length > 0;
  });
  return withPlaces.length > 0 ? withPlaces : tables.slice(0, 1);
}
