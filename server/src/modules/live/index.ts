import { limits, type Topic } from '@marketplace/contract';
import { Server } from 'socket.io';
import { Refusal } from '../../platform/errors';
import { EVENT_CHANNEL, type LiveEvent } from '../../platform/events';
import type { Api } from '../../platform/http/api';
import { LOOPBACK_ORIGIN } from '../../platform/http/plugins';
import { admit, recheck } from './access';
import { messageListener } from './messages';
import { startRelay } from './relay';
import { deliver, type LiveServer, userRoom } from './rooms';

const EVERY_TOPIC: Topic[] = ['account', 'orders', 'stock', 'deliveries', 'settlements'];

export async function mountLive(api: Api): Promise<void> {
  const { app, context } = api;
  const { db, database, settings } = context;
  const io: LiveServer = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: limits.socketMessageBytes,
    connectTimeout: 10_000,
    cors: settings.demo ? { origin: LOOPBACK_ORIGIN } : undefined,
  });

  io.use(async (socket, next) => {
    try {
      socket.data = await admit(db, socket);
      next();
    } catch (error) {
      // A refused client stops trying, so a fault of ours only closes the link.
      if (!(error instanceof Refusal)) return void socket.conn.close();
      next(Object.assign(new Error(error.message), { data: { code: error.code } }));
    }
  });
  const listenTo = messageListener(api);
  io.on('connection', (socket) => {
    void socket.join(userRoom(socket.data.id));
    listenTo(socket);
  });

  /** Whatever was announced while the database was out of reach is lost. */
  async function catchUp(): Promise<void> {
    for (const socket of [...io.sockets.sockets.values()]) {
      await recheck(db, socket);
      socket.emit('changed', { topics: EVERY_TOPIC });
    }
  }

  const relay =
    database.kind === 'postgres'
      ? await startRelay(io, database.pool.options, app.log, catchUp)
      : undefined;
  context.events.subscribe((events) => {
    deliver(io, events);
    relay?.send(events);
  });

  // Every process hears the database's announcements itself, so these are not relayed.
  function onAnnouncement(payload: string): void {
    try {
      deliver(io, [JSON.parse(payload) as LiveEvent]);
    } catch {
      app.log.warn('an announcement could not be read');
    }
  }
  await database.listen(EVENT_CHANNEL, onAnnouncement, catchUp);

  // Closing the links, not the sockets, makes the clients reconnect to another process.
  app.addHook('preClose', async () => void io.engine.close());
  app.addHook('onClose', async () => relay?.close());
}
