import assert from 'node:assert/strict';
import { test } from 'node:test';
import { profileSchema } from '@kinbite/rules/profile';

const nicknameSchema = profileSchema.shape.nickname;

test('a nickname of invisible characters is too short', () => {
  for (const nickname of ['\u200b\u200b\u200b', '\u3164\u3164', '\u2060 \u00ad']) {
    assert.equal(nicknameSchema.safeParse(nickname).error?.issues[0].code, 'too_small');
  }
});

test('a nickname keeps the zero-width joiners of its emoji', () => {
  assert.equal(nicknameSchema.parse('a👨‍👩‍👧'), 'a👨‍👩‍👧');
});
