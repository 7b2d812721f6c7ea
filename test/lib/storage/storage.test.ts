import * as v from 'valibot';
import { createFeedCache } from '@lib/storage/feedCache';
import { createUserRecord } from '@lib/storage/userRecord';
import { createMemoryStore } from '../../standins/memoryStore';

const broken = () => Promise.reject(new Error('Storage fault'));

const format = (version, schema = v.unknown()) => ({ version, schema });

describe('a feed cache', () => {
  const large = { text: `x${'🌋界'.repeat(400_000)}` };

  test('keeps any size in values under 1 MB that are each whole text', async () => {
    const store = createMemoryStore();
    await createFeedCache(store, 'a', format(1)).write({ content: large, syncedMs: 5 });
    for (const [key, value] of store.values) {
      expect(Buffer.byteLength(value)).toBeLessThan(1_000_000);
      store.values.set(key, Buffer.from(value).toString());
    }
    expect(await createFeedCache(store, 'a', format(1)).read()).toEqual({ content: large, syncedMs: 5 });
    expect(await createFeedCache(store, 'a', format(2)).read()).toBeUndefined();
    expect(await createFeedCache(store, 'a', format(1, v.number())).read()).toBeUndefined();
  });

  test.each([0, 1, 2, 4])('a write that stops after %d values leaves the previous content whole', async (allowed) => {
    const store = createMemoryStore();
    await createFeedCache(store, 'a', format(1)).write({ content: 'before' });
    let writes = 0;
    await createFeedCache(
      { ...store, setItem: (...item) => (writes++ < allowed ? store.setItem(...item) : broken()) },
      'a',
      format(1),
    ).write({ content: large });
    expect((await createFeedCache(store, 'a', format(1)).read()).content).toBe('before');

    await createFeedCache(store, 'a', format(1)).write({ content: 'after' });
    expect(store.values.size).toBe(2);
  });
});

describe("a record of the user's own", () => {
  const format = { name: 'list', version: 1, read: (data) => (Array.isArray(data) ? data : []) };
  const add = (item) => (list) => [...list, item];

  async function opened(store) {
    const record = createUserRecord(store, format);
    await record.loadAndSave();
    return record;
  }

  async function storeHolding(item) {
    const store = createMemoryStore();
    await (await opened(store)).update(add(item));
    return store;
  }

  test.each(['{"version":1,"data":["ke', '', 'null', '{"version":1}'])(
    'opens from its spare when the main copy is %j',
    async (damage) => {
      const store = await storeHolding('kept');
      store.values.set('user.list', damage);
      expect((await opened(store)).store.getState()).toEqual({ value: ['kept'] });
    },
  );

  test('is never written over while it cannot be read, and keeps changes made meanwhile', async () => {
    const store = await storeHolding('kept');
    const flaky = { ...store, getItem: broken };
    const record = await opened(flaky);
    expect(await record.update(add('new'))).toBe(false);
    expect(record.store.getState().trouble).toBe('unread');

    flaky.getItem = store.getItem;
    expect(await record.loadAndSave()).toBe(true);
    expect((await opened(store)).get()).toEqual(['kept', 'new']);
  });

  describe('whose main copy cannot be read', () => {
    const withoutMain = (store) => ({
      ...store,
      getItem: (key) => (key === 'user.list' ? broken() : store.getItem(key)),
    });
    const NEWER = '{"version":1,"data":["kept","newer"]}';

    test('opens from its spare, and keeps changes across relaunches', async () => {
      const store = await storeHolding('kept');
      const record = await opened(withoutMain(store));
      expect(record.store.getState()).toEqual({ value: ['kept'] });
      expect(await record.update(add('new'))).toBe(true);
      expect((await opened(withoutMain(store))).get()).toEqual(['kept', 'new']);
      expect((await opened(store)).get()).toEqual(['kept', 'new']);
    });

    test('makes its changes again on a newer main copy that comes back', async () => {
      const store = await storeHolding('kept');
      store.values.set('user.list', NEWER);
      const flaky = withoutMain(store);
      const record = await opened(flaky);
      await record.update(add('new'));
      expect(store.values.get('user.list')).toBe(NEWER);
      flaky.getItem = store.getItem;
      await record.loadAndSave();
      expect((await opened(store)).get()).toEqual(['kept', 'newer', 'new']);
    });

    test('sets aside a main copy that comes back only after a relaunch', async () => {
      const store = await storeHolding('kept');
      store.values.set('user.list', NEWER);
      await (await opened(withoutMain(store))).update(add('new'));
      await (await opened(store)).update(add('last'));
      expect(store.values.get('user.list.set-aside')).toBe(NEWER);
      expect((await opened(store)).get()).toEqual(['kept', 'new', 'last']);
    });
  });

  test('stays marked as damaged through writes and relaunches, until that is acknowledged', async () => {
    const store = createMemoryStore(new Map([['user.list', '{"vers']]));
    const first = await opened(store);
    await first.update(add('new'));
    const second = await opened(store);
    for (const record of [first, second])
      expect(record.store.getState()).toEqual({ value: ['new'], trouble: 'damaged' });
    await second.acknowledgeDamage();
    for (const record of [second, await opened(store)]) expect(record.store.getState()).toEqual({ value: ['new'] });
  });

  test.each([
    ['a newer version', '{"version":9,"data":{"items":["future"]}}', undefined],
    ['damage to both copies', '{"vers', 'damaged'],
  ])('sets aside what %s left before writing', async (_, text, trouble) => {
    const store = createMemoryStore(
      new Map([
        ['user.list', text],
        ['user.list.spare', text],
      ]),
    );
    const record = await opened(store);
    expect(record.store.getState().trouble).toBe(trouble);
    expect(store.values.get('user.list')).toBe(text);
    await record.update(add('new'));
    expect(store.values.get('user.list.set-aside')).toBe(text);
  });

  test('takes room from the feed caches when storage is full, and says when that is not enough', async () => {
    const store = createMemoryStore(new Map([['cache.firms', 'large']]));
    const full = {
      ...store,
      setItem: (...item) => (store.values.has('cache.firms') ? broken() : store.setItem(...item)),
    };
    const record = await opened(full);
    expect(await record.update(add('first'))).toBe(true);

    full.setItem = broken;
    expect(await record.update(add('second'))).toBe(false);
    expect(record.store.getState()).toEqual({ value: ['first', 'second'], trouble: 'unsaved' });
  });
});
