import { countFields } from '../columns.js';

/** How far down the header may lie, under titles and notes. */
export const HEADER_DEPTH = 30;

export const bestOf = (items, scoreOf) => items.reduce((best, item) => (scoreOf(item) > scoreOf(best) ? item : best));

/** Ranks rows as headers: by the fields that they name, then by their width. */
export const headerScore = (cells, chosen) => countFields(cells, chosen) + cells.filter(Boolean).length / 1000;

/** Makes a table of an iterator of rows: finds the header, and numbers the rows as a spreadsheet does. */
export async function tableFromGrid(grid, chosen, label = String) {
  const top = [];
  while (top.length < HEADER_DEPTH) {
    const { value, done } = await grid.next();
    if (done) break;
    top.push(value);
  }
  const headings = bestOf([[], ...top], (cells) => headerScore(cells, chosen));
  const isData = (cells) => cells.some((cell, index) => cell.trim() && cell !== headings[index]);

  async function* rows() {
    let number = top.indexOf(headings) + 1;
    for (const part of [top.slice(number), grid]) {
      for await (const cells of part) {
        number += 1;
        if (isData(cells)) yield { label: label(number), cells };
      }
    }
  }
  return { headings, rows: rows() };
}
