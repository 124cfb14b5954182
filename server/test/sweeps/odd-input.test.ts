import { randomUUID } from 'node:crypto';
import { routes } from '@marketplace/contract';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { unbalancedProducts } from '../ledger';
import { sharedMarket } from '../market';
import { openSocket } from '../sockets';
import { examples } from './examples';
import {
  anyOddValue,
  oddAddressParts,
  oddValuesFor,
  placesIn,
  rawBodies,
  replacedAt,
} from './odd-values';
import { buildWorld, picture, signedInAgain, upload } from './world';

const SEED = 6;
const RANDOM_RUNS = 15;
const COSTLY_SHARE = 7;

const market = sharedMarket();
let readOnlyWorld;
beforeAll(async () => void (readOnlyWorld = await buildWorld(market)));

const isFile = (body) => body instanceof Uint8Array || body instanceof FormData;
const encodeCursor = (key) => Buffer.from(JSON.stringify(key) ?? '').toString('base64url');

/** A change is a list of paths in the request, each with the value to put there. */
function fieldChanges(route, { body }) {
  const inAddress = ['params', 'query'].flatMap((part) =>
    Object.keys(route[part]?.shape ?? {}).map((field) => ({
      path: [part, field],
      odd: oddAddressParts,
    })),
  );
  const inBody = (route.body ? placesIn(body, ['body']) : []).map(({ path, value }) => ({
    path,
    odd: oddValuesFor(value),
  }));
  const places = [...inAddress, ...inBody];
  if (places.length === 0) return [];
  const edit = fc.tuple(fc.constantFrom(...places.map(({ path }) => path)), anyOddValue);
  return [
    ...places.flatMap(({ path, odd }) => odd.map((value) => [[path, value]])),
    ...fc.sample(fc.array(edit, { minLength: 1, maxLength: 2 }), {
      seed: SEED,
      numRuns: RANDOM_RUNS,
    }),
  ];
}

/** Cursors that are well formed, since they start from a real one, but hold odd values. */
async function cursorChanges(key, who, input) {
  if (!routes[key].query?.shape.cursor) return [];
  const { nextCursor } = await who.call(key, replacedAt(input, ['query', 'limit'], 1));
  if (!nextCursor) return [];
  const sortKey = JSON.parse(Buffer.from(nextCursor, 'base64url').toString());
  return placesIn(sortKey).flatMap(({ path, value }) =>
    oddValuesFor(value).map((odd) => [
      [['query', 'cursor'], encodeCursor(replacedAt(sortKey, path, odd))],
    ]),
  );
}

function fileChanges({ body }) {
  if (!isFile(body)) return [];
  const isPhoto = body instanceof FormData;
  const valid = isPhoto ? picture : body;
  const damaged = fc
    .tuple(fc.nat(valid.length), fc.nat(8), fc.uint8Array({ maxLength: 8 }))
    .map(([at, cut, bytes]) =>
      Buffer.concat([valid.subarray(0, at), bytes, valid.subarray(at + cut)]),
    );
  const files = [Buffer.alloc(0), ...fc.sample(damaged, { seed: SEED, numRuns: RANDOM_RUNS * 4 })];
  return files.map((file) => [[['body'], isPhoto ? upload(file) : file]]);
}

const retryKeyChanges = (route) =>
  route.retryKey ? ['', 'é', 'k'.repeat(201), `'"\\`].map((key) => [[['retryKey'], key]]) : [];

function changed(input, change) {
  const result = change.reduce((tree, [path, value]) => replacedAt(tree, path, value), input);
  // An address cannot carry half of a surrogate pair, nor an object.
  for (const part of ['params', 'query'].filter((name) => result[name])) {
    const asText = (value) =>
      (typeof value === 'object' ? JSON.stringify(value) : `${value}`).toWellFormed();
    const entries = Object.entries(result[part]).map(([name, value]) => [name, asText(value)]);
    result[part] = Object.fromEntries(entries);
  }
  return result;
}

function sendRaw(key, who, { params }, [type, body]) {
  const [method, path] = key.split(' ');
  const headers = {
    authorization: `Bearer ${who.token}`,
    'content-type': type,
    'idempotency-key': randomUUID(),
  };
  return fetch(market.url + path.replace(':id', params?.id), { method, headers, body });
}

test.each(Object.keys(routes))('%s never fails on odd input', { timeout: 180_000 }, async (key) => {
  const route = routes[key];
  const example = examples[key];
  const reads = key.startsWith('GET');
  const world = reads ? readOnlyWorld : await buildWorld(market);
  const faults = [];

  for (const role of example.open === 'public' ? ['customer'] : example.open.slice(0, 2)) {
    let who, input;
    async function prepare() {
      who = await signedInAgain(market, world[role]);
      input = (await example.input?.(world, who)) ?? {};
    }
    await prepare();
    const changes = [
      [],
      ...fieldChanges(route, input),
      ...(await cursorChanges(key, who, input)),
      ...fileChanges(input),
      ...retryKeyChanges(route),
    ];
    const tries = [
      ...changes.map((change) => [change, () => who.attempt(key, changed(input, change))]),
      ...(reads ? [] : rawBodies).map((raw) => [raw[0], () => sendRaw(key, who, input, raw)]),
    ].filter((_, index) => !example.costly || index % COSTLY_SHARE === 0);
    for (const [sent, send] of tries) {
      const { status } = await send();
      if (status >= 500) faults.push(`${status} as ${role}: ${JSON.stringify(sent).slice(0, 200)}`);
      // A write that went through has used up its example.
      if (status === 200 && !reads) await prepare();
    }
  }
  expect(faults).toEqual([]);
});

test.each(['join', 'leave', 'location'])(
  'the socket event %s answers odd payloads',
  async (name) => {
    const { partner, onTheRoad } = readOnlyWorld;
    const { ask, socket } = await openSocket(market, partner.token);
    const position = { orderId: onTheRoad.id, lat: 1, lng: 2, at: new Date().toISOString() };
    const valid = name === 'location' ? position : `order:${onTheRoad.id}`;
    const payloads = [
      ...placesIn(valid).flatMap(({ path, value }) =>
        oddValuesFor(value).map((odd) => replacedAt(valid, path, odd)),
      ),
      ...fc.sample(anyOddValue, { seed: SEED, numRuns: RANDOM_RUNS }),
      new Uint8Array(3),
    ].filter((payload) => (JSON.stringify(payload) ?? '').length < 1000);

    for (const payload of payloads) {
      socket.emit(name, payload, 'not a callback');
      socket.emit('unknown', payload);
      expect(await ask(name, payload)).toBeTypeOf('boolean');
    }
    expect(await ask(name)).toBe(false);
    expect(await ask(name, valid)).toBe(true);
  },
);

test('after all that, every ledger still adds up', async () => {
  expect(await unbalancedProducts(market)).toEqual([]);
});
