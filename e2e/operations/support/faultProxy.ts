import { once } from 'node:events';
import net from 'node:net';

import { HOST } from '../../support/stack';

/** `dropResponses` delivers a request, then resets the connection instead of answering. */
export type ProxyMode = 'forward' | 'dropResponses' | 'reset' | 'hang';

/** A TCP proxy to a loopback port. */
export class FaultProxy {
  mode: ProxyMode = 'forward';
  port = 0;
  targetPort = 0;
  private readonly clients = new Set<net.Socket>();
  private readonly server = net.createServer({ noDelay: true }, client =>
    this.handleConnection(client),
  );

  get url(): string {
    return `http://${HOST}:${this.port}`;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, HOST), 'listening');
    this.port = (this.server.address() as net.AddressInfo).port;
  }

  stop(): void {
    this.server.close();
    this.dropConnections();
  }

  dropConnections(): void {
    this.clients.forEach(client => client.destroy());
  }

  private handleConnection(client: net.Socket): void {
    this.clients.add(client);
    client.on('close', () => this.clients.delete(client));
    client.on('error', () => client.destroy());
    if (this.mode === 'reset') {
      client.resetAndDestroy();
    } else if (this.mode === 'hang') {
      client.resume();
    } else {
      this.forwardConnection(client);
    }
  }

  private forwardConnection(client: net.Socket): void {
    const target = net.connect(this.targetPort, HOST).setNoDelay();
    client.pipe(target);
    client.on('close', () => target.destroy());
    target.on('data', chunk =>
      this.mode === 'dropResponses' ? client.destroy() : client.write(chunk),
    );
    target.on('error', () => client.destroy());
    target.on('close', () => client.end());
  }
}
