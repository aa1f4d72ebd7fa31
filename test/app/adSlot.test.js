import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withAdRows } from '../../src/services/adSlot.js';

test('an ad row follows every 6th card', () => {
  const cards = Array.from({ length: 13 }, (_, index) => ({ id: index + 1 }));

  const rows = withAdRows(cards).map(({ id, rowType }) => rowType ?? id);

  assert.deepEqual(rows, [1, 2, 3, 4, 5, 6, 'ad', 7, 8, 9, 10, 11, 12, 'ad', 13]);
});
