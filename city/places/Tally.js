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
  /** By reason: `{count, rows}`, with the labels of the first few rows. */
  skipped = {};
  /** The bounds of the places outside the city. */
  elsewhere = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };

  countOf(reason) {
    return this.skipped[reason]?.count ?? 0;
  }

  keep(place) {
    this.rows += 1;
    this.places += 1;
    if (place.category !== OTHER_CATEGORY) this.withCategory += 1;
    if (place.area) this.withArea += 1;
    if (place.menuKeywords.length > 0) this.withMenu += 1;
    if (this.places <= EXAMPLES) this.firstPlaces.push(place);
  }

  skip(reason, label, place) {
    this.rows += 1;
    const skipped = (this.skipped[reason] ??= { count: 0, rows: [] });
    skipped.count += 1;
    if (skipped.count <= EXAMPLES) skipped.rows.push(label);
    if (reason === 'outside') this.#stretchElsewhere(place);
  }

  #stretchElsewhere({ lat, lng }) {
    const { west, south, east, north } = this.elsewhere;
    this.elsewhere = {
      west: Math.min(west, lng),
      south: Math.min(south, lat),
      east: Math.max(east, lng),
      north: Math.max(north, lat),
    };
  }
}
