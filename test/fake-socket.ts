import { EventEmitter } from 'node:events';

/** The part of socket.io-client's Socket that the app uses, plus the server's side of it. */
class FakeSocket extends EventEmitter {
  active = true;
  connect = jest.fn();
  disconnect = jest.fn();
  options: object;

  constructor(options: object) {
    super();
    this.options = options;
  }

  onAny(listener: (name: string, payload: object) => void) {
    this.on('any', listener);
  }

  sendServerEvent(name: string, payload: object) {
    this.emit('any', name, payload);
  }
}

let latestSocket: FakeSocket;

export function io(_url: string, options: object) {
  latestSocket = new FakeSocket(options);
  return latestSocket;
}

export const getLatestSocket = () => latestSocket;
