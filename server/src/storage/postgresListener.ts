import { setTimeout as wait } from 'node:timers/promises';

import pg from 'pg';

import type { Database } from './database';

const RECONNECT_DELAY_MS = 250;

type Listener = Pick<Database, 'listen' | 'close'>;

/** LISTEN needs a connection of its own for each channel. Each comes back by itself when lost. */
export function createListener(connection: pg.ClientConfig): Listener {
  const clients = new Set<pg.Client>();
  let isClosed = false;

  const listen: Listener['listen'] = async (channel, onMessage, onGap) => {
    async function subscribe(): Promise<void> {
      const client = new pg.Client(connection);
      client.on('error', () => void client.end());
      client.on('notification', ({ payload }) => onMessage(payload ?? ''));
      try {
        await client.connect();
        await client.query(`listen ${client.escapeIdentifier(channel)}`);
      } catch (error) {
        await client.end();
        throw error;
      }
      if (isClosed) return client.end();
      clients.add(client);
      client.once('end', () => {
        clients.delete(client);
        void resubscribe();
      });
    }

    async function resubscribe(): Promise<void> {
      while (!isClosed) {
        const isBack = await subscribe().then(
          () => true,
          () => wait(RECONNECT_DELAY_MS, false),
        );
        if (isBack && !isClosed) return onGap?.();
      }
    }

    await subscribe();
  };

  async function close(): Promise<void> {
    isClosed = true;
    await Promise.all([...clients].map((client) => client.end()));
  }

  return { listen, close };
}
