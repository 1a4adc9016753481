import { randomUUID } from 'node:crypto';
import { AppError } from '@evenhand/api';
import { createSync } from './createSync';

const A_CASE = { title: 'Card debt', type: 'debt_lawsuit', state: 'TX' };
const A_DEADLINE = { title: 'Answer due', kind: 'answer_due', dueAt: '2099-01-11T22:00:00.000Z' };

let failsOn, onServer, sync;

const titlesOnServer = () => [...onServer.values()].map(({ title }) => title);

beforeEach(async () => {
  failsOn = 'Cursed';
  onServer = new Map();
  sync = createSync({
    api: {
      listAll: async () => ({ cases: [], deadlines: [], prepEntries: [] }),
      save: async (_, record) => {
        if (record.title === failsOn) throw new AppError('internal');
        if (record.caseId && !onServer.has(record.caseId)) throw new AppError('not_found');
        return onServer.set(record.id, record).get(record.id);
      },
      mark: async ({ title }) => {
        throw new AppError(title === failsOn ? 'internal' : 'not_found');
      },
    },
    storage: { getItem: () => null, setItem: jest.fn() },
    ids: { uuid: randomUUID, nanoid: randomUUID },
  });
  await sync.refresh();
});

test("a document's latest mark waits through a failure, and is refused if the document is gone", async () => {
  const mark = { id: randomUUID(), caseId: sync.save('cases', A_CASE).id, title: 'Cursed' };
  sync.mark({ ...mark, status: 'final' });
  sync.mark({ ...mark, status: 'filed' });
  await expect(sync.flush(mark.caseId)).rejects.toThrow();
  expect(sync.unsentMarks().get(mark.id)).toBe('filed');

  failsOn = null;
  await sync.flush();
  expect(sync.store.getState()).toMatchObject({ queue: [], refusals: [{ record: mark }] });
  expect(sync.read().cases).toMatchObject([A_CASE]);
});

describe('an edit that the server keeps failing on', () => {
  test('holds up no other case, and is sent with its deadlines once the server is mended', async () => {
    const cursed = sync.save('cases', { ...A_CASE, title: 'Cursed' });
    sync.save('deadlines', { ...A_DEADLINE, caseId: cursed.id });
    const other = sync.save('cases', A_CASE);

    await sync.flush(other.id);
    await expect(sync.flush(cursed.id)).rejects.toMatchObject({ code: 'internal' });
    expect(titlesOnServer()).toEqual(['Card debt']);

    failsOn = null;
    await sync.flush();
    expect(titlesOnServer()).toEqual(['Card debt', 'Cursed', 'Answer due']);
    expect(sync.store.getState()).toMatchObject({ queue: [], refusals: [] });
  });

  test('does not hold up a deadline of a case that the server already has', async () => {
    const saved = sync.save('cases', A_CASE);
    sync.save('cases', { ...saved, title: 'Cursed' });
    sync.save('deadlines', { ...A_DEADLINE, caseId: saved.id });

    await expect(sync.flush()).rejects.toThrow();
    expect(titlesOnServer()).toEqual(['Card debt', 'Answer due']);
  });

  test('is replaced by a later edit of the same record', async () => {
    const cursed = sync.save('cases', { ...A_CASE, title: 'Cursed' });
    sync.save('deadlines', { ...A_DEADLINE, caseId: cursed.id });
    sync.save('cases', { ...cursed, title: 'Renamed' });

    await sync.flush();
    expect(titlesOnServer()).toEqual(['Renamed', 'Answer due']);
    expect(sync.read().cases).toMatchObject([{ title: 'Renamed' }]);
  });
});
