import { OTHER_CATEGORY } from '@kinbite/rules/categories';

const EXAMPLES = 10;

/** What became of a file's rows. */
export class Tally {
  rows = 0;
  places = 0;
  withCategory = 0;
  withArea = 0;
  withMenu = 0;
  firstPlaces = [];
  /** By reason: `{count, rows, firstValue}`, with the labels of the first few rows. */
  skipped = {};
  /** The bounds of the places outside the city. */
  outsideBounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };

  countOf(reason) {
    return this.skipped[reason]?.count ?? 0;
  }

  addPlace(place) {
    this.rows += 1;
    this.places += 1;
    if (place.category !== OTHER_CATEGORY) this.withCategory += 1;
    if (place.area) this.withArea += 1;
    if (place.menuKeywords.length > 0) this.withMenu += 1;
    if (this.places <= EXAMPLES) this.firstPlaces.push(place);
  }

  addSkippedRow({ reason, value }, rowLabel, place) {
    this.rows += 1;
    const skipped = (this.skipped[reason] ??= { count: 0, rows: [], firstValue: value });
    skipped.count += 1;
    if (skipped.count <= EXAMPLES) skipped.rows.push(rowLabel);
    if (reason === 'outside') this.#extendOutsideBounds(place);
  }

  #extendOutsideBounds({ lat, lng }) {
    const { west, south, east, north } = this.outsideBounds;
    this.outsideBounds = {
      west: Math.min(west, lng),
      south: Math.min(south, lat),
      east: Math.max(east, lng),
      north: Math.max(north, lat),
    };
  }
}
