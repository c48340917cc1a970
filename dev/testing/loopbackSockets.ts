import dgram from 'node:dgram';
import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** react-native-udp mirrors node:dgram, so Node can replace the native module. The socket binds to loopback only. */
export const udpModuleStandIn = {
  default: {
    createSocket(): dgram.Socket {
      const socket = dgram.createSocket('udp4');
      const bindSocket = socket.bind.bind(socket);
      return Object.assign(socket, { bind: (port: number) => bindSocket(port, LOOPBACK_HOST) });
    },
  },
};

/** react-native-tcp-socket mirrors node:net. */
export const tcpModuleStandIn = { default: { createConnection: net.createConnection } };

export async function findFreeUdpPort(): Promise<number> {
  const socket = dgram.createSocket('udp4').bind(0, LOOPBACK_HOST);
  await once(socket, 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

/** Yields to the event loop after each datagram, so that the receive buffer cannot overflow. */
export async function sendDatagrams(port: number, datagrams: readonly Uint8Array[]): Promise<void> {
  const socket = dgram.createSocket('udp4').bind(0, LOOPBACK_HOST);
  for (const datagram of datagrams) {
    await new Promise((resolve) => socket.send(datagram, port, LOOPBACK_HOST, () => setImmediate(resolve)));
  }
  socket.close();
}

export async function startTcpServer(
  onConnection: (socket: net.Socket) => void,
): Promise<{ port: number; closeServer: () => void }> {
  const server = net.createServer(onConnection).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return { port: (server.address() as AddressInfo).port, closeServer: () => void server.close() };
}
