import { createMemoryStorage } from '../../../dev/storage.fake';
import { createWriteQueue } from './writeQueue';

/** A queue whose first write stays in flight until `finishFirstWrite` is called. */
async function createBusyQueue(entries) {
  const storage = createMemoryStorage();
  const { setMany } = storage;
  let finishFirstWrite;
  const firstWriteStarted = new Promise(notifyStarted => {
    storage.setMany = jest.fn(setMany).mockImplementationOnce(async batch => {
      await new Promise(resolve => {
        finishFirstWrite = resolve;
        notifyStarted();
      });
      await setMany(batch);
    });
  });
  const queue = createWriteQueue(storage, () => {});
  queue.enqueue(entries);
  await firstWriteStarted;
  return { storage, queue, finishFirstWrite };
}

test('a later value wins even when the earlier write is slow', async () => {
  const { storage, queue, finishFirstWrite } = await createBusyQueue({
    bookmarks: 'old',
  });
  queue.enqueue({ bookmarks: 'new' });
  finishFirstWrite();
  await queue.flush();
  expect(storage.entries.get('bookmarks')).toBe('new');
});

test('a reset removes a write in flight and keeps one queued after it', async () => {
  const { storage, queue, finishFirstWrite } = await createBusyQueue({
    bookmarks: 'same',
    reviewItems: 'old',
  });
  queue.enqueueProgressReset();
  queue.enqueue({ bookmarks: 'same' });
  finishFirstWrite();
  await queue.flush();
  expect([...storage.entries]).toEqual([['bookmarks', 'same']]);
});
