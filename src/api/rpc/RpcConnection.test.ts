import { waitUntil } from '../../../test/support/waitUntil';
import { defineNotification, defineRequest } from './protocol';
import { RpcConnection } from './RpcConnection';

function createConnectionWithDeferredNotification() {
  const sentMethods: string[] = [];
  const connection = new RpcConnection({
    sendMessage: (json) => void sentMethods.push(JSON.parse(json).method),
    onNotification: () => {},
  });
  connection.deferNotification(defineNotification<object>('deferred'), {});
  return { connection, sentMethods };
}

test('sends a deferred notification in a later task', async () => {
  const { sentMethods } = createConnectionWithDeferredNotification();
  expect(sentMethods).toEqual([]);

  await waitUntil(() => sentMethods.length);

  expect(sentMethods).toEqual(['deferred']);
});

test('sends a deferred notification before the next request', () => {
  const { connection, sentMethods } = createConnectionWithDeferredNotification();

  void connection.request(defineRequest<object, null>('request'), {});

  expect(sentMethods).toEqual(['deferred', 'request']);
});

test('sends a deferred notification before the next notification', () => {
  const { connection, sentMethods } = createConnectionWithDeferredNotification();

  connection.notify(defineNotification<object>('notification'), {});

  expect(sentMethods).toEqual(['deferred', 'notification']);
});
