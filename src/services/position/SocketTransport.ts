export interface SocketListener {
  onOpen(): void;
  onData(bytes: Uint8Array): void;
  /** The socket failed or the peer closed it. It can be called more than once. */
  onClose(): void;
}

/** Receive-only sockets. Each method returns the function that closes its socket. */
export interface SocketTransport {
  listenUdp(port: number, listener: SocketListener): () => void;
  connectTcp(host: string, port: number, listener: SocketListener): () => void;
}
