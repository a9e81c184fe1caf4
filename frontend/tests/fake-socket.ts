/** Replaces the global WebSocket; the test simulates the server. */
export class FakeSocket {
  static instances = [];

  sentMessages = [];
  isClosed = false;

  static install() {
    FakeSocket.instances = [];
    globalThis.WebSocket = FakeSocket;
  }

  static getLatest() {
    return FakeSocket.instances.at(-1);
  }

  constructor(url) {
    this.url = url;
    FakeSocket.instances.push(this);
  }

  send(data) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  receive(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  completeHandshake() {
    this.onopen();
    this.receive({ type: 'ready' });
    this.receive({ type: 'subscribed' });
  }

  disconnect(code = 1006) {
    this.onclose?.({ code });
  }
}
