import { jest } from '@jest/globals';

jest.mock('socket.io-client', () => ({
  io: (_url: string, options: object) =>
    require('./fakeSocket').fakeSocket.open(options),
}));
