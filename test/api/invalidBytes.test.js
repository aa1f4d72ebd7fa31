import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { createAccount } from '../support/accounts.js';
import { joinChat } from '../support/chat.js';
import { startKinbite } from '../support/kinbite.js';
import { photoForm, plainPicture } from '../support/reviews.js';
import { MALFORMED_VALUES } from '../support/schemaValues.js';
import { seeded } from '../support/seed.js';
import { tableForTwo } from '../support/tables.js';

// Below the limits of 100 rejected frames per socket and 100 uploads per hour.
const SAMPLE_COUNT = 80;
const EVENT_TIMEOUT_MS = 20_000;
const INVALID_PAYLOAD = 1007;

const kinbite = await startKinbite();
after(kinbite.stop);

async function openSocket() {
  const { table, host } = await tableForTwo(kinbite);
  return joinChat(kinbite, host, table);
}

const fieldArbitrary = fc.oneof(fc.constantFrom(...MALFORMED_VALUES), fc.jsonValue(), fc.string({ unit: 'binary' }));

const FRAME_ARBITRARIES = {
  'binary frames': fc.uint8Array(),
  'text frames': fc.string({ unit: 'binary' }),
  'JSON frames': fc.json(),
  'message events': fc
    .record(
      { type: fc.constant('message'), text: fieldArbitrary, clientId: fieldArbitrary },
      { requiredKeys: ['type'] },
    )
    .map((event) => JSON.stringify(event)),
  'message texts': fieldArbitrary.map((text) => JSON.stringify({ type: 'message', text })),
};

for (const [description, arbitrary] of Object.entries(FRAME_ARBITRARIES)) {
  test(`generated ${description} are each echoed or rejected as invalid input`, async () => {
    const { socket } = await openSocket();

    for (const frame of fc.sample(arbitrary, seeded(SAMPLE_COUNT))) {
      socket.send(frame);
      const [bytes] = await once(socket, 'message', { signal: AbortSignal.timeout(EVENT_TIMEOUT_MS) });
      const { type, code } = JSON.parse(bytes);
      assert.ok(type === 'message' || code === 'invalid_input', `Frame ${fc.stringify(frame)} returned ${bytes}`);
    }
  });
}

test('a text frame with invalid UTF-8 closes the socket with 1007', async () => {
  const { socket, closed } = await openSocket();

  socket.send(Buffer.from([0xff, 0xfe]), { binary: false });

  assert.equal(await closed, INVALID_PAYLOAD);
});

/** Generates copies of `file` that are truncated or have a few bytes replaced. */
function createCorruptionArbitrary(file) {
  const index = fc.nat(file.length - 1);
  const replacements = fc.array(fc.tuple(index, fc.nat(255)), { minLength: 1, maxLength: 5 });
  return fc.oneof(
    index.map((lastIndex) => file.subarray(0, lastIndex + 1)),
    replacements.map((entries) => Object.assign(Buffer.from(file), Object.fromEntries(entries))),
  );
}

for (const format of ['jpeg', 'png', 'webp']) {
  test(`a corrupted ${format} file is rejected with 422 or stored as a valid JPEG`, async () => {
    const diner = await createAccount(kinbite);
    const file = await plainPicture().toFormat(format).toBuffer();

    for (const bytes of fc.sample(createCorruptionArbitrary(file), seeded(SAMPLE_COUNT))) {
      const { status, body } = await diner.try.post('/photos', photoForm(bytes));
      if (status === 422) continue;
      assert.equal(status, 201, `Upload ${bytes.toString('base64')} returned status ${status}`);
      const image = await kinbite.db.value(sql`SELECT image FROM photos WHERE id = ${body.id}`);
      assert.equal((await sharp(image).metadata()).format, 'jpeg');
    }
  });
}

test('the server process has no SVG loader, whose memory use is unbounded', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  await assert.rejects(sharp(svg).metadata(), /unsupported image format/);
});

test('a corrupted multipart body causes no server error', async () => {
  const diner = await createAccount(kinbite);
  const encodedForm = new Response(photoForm(await plainPicture().webp().toBuffer()));
  const headers = { 'content-type': encodedForm.headers.get('content-type') };
  const validBody = Buffer.from(await encodedForm.arrayBuffer());

  for (const body of fc.sample(createCorruptionArbitrary(validBody), seeded(SAMPLE_COUNT))) {
    const { status } = await diner.try.post('/photos', body, headers);
    assert.ok([201, 422].includes(status), `Body ${body.toString('base64')} returned status ${status}`);
  }
});
