import TcpSocket from 'react-native-tcp-socket';
import UdpSockets from 'react-native-udp';

import type { SocketTransport } from './SocketTransport';

const CONNECT_TIMEOUT_MS = 5000;

export const deviceSocketTransport: SocketTransport = {
  listenUdp(port, listener) {
    // reusePort lets another flight app on the tablet bind the same port.
    const socket = UdpSockets.createSocket({ type: 'udp4', reusePort: true });
    socket.on('listening', () => listener.onOpen());
    socket.on('message', (datagram: Uint8Array) => listener.onData(datagram));
    socket.on('error', () => listener.onClose());
    socket.bind(port);
    return () => void socket.close();
  },

  connectTcp(host, port, listener) {
    // `interface: 'wifi'` is not set: on Android it binds the whole process to that network and never unbinds it.
    const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
    const socket = TcpSocket.createConnection(options, () => listener.onOpen());
    socket.on('data', (chunk) => {
      if (typeof chunk !== 'string') listener.onData(chunk);
    });
    socket.on('error', () => listener.onClose());
    socket.on('close', () => listener.onClose());
    return () => void socket.destroy();
  },
};
