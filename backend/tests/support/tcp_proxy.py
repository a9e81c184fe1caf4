"""A loopback TCP proxy that can go silent, as a broken load balancer or NAT gateway does."""

import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

HOST = "127.0.0.1"


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        self.generation = self.server.generation
        self.has_started_silent = self.server.is_silent
        with socket.create_connection(self.server.upstream_address) as upstream:
            Thread(target=self.forward_data, args=(upstream, self.request), daemon=True).start()
            self.forward_data(self.request, upstream)
            with suppress(OSError):
                upstream.shutdown(socket.SHUT_RDWR)

    def forward_data(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                if not self.has_started_silent and self.generation == self.server.generation:
                    destination.sendall(data)


class TcpProxy(ThreadingTCPServer):
    """A silenced connection stays open and acknowledges data, and never forwards any again."""

    daemon_threads = True

    def __init__(self, upstream_address):
        super().__init__((HOST, 0), ForwardingHandler)
        self.upstream_address = upstream_address
        self.port = self.server_address[1]
        self.generation = 0
        # Whether new connections are silent too.
        self.is_silent = False
        Thread(target=self.serve_forever, args=(0.05,), daemon=True).start()

    def silence_open_connections(self):
        self.generation += 1

    def silence_all_connections(self):
        self.is_silent = True
        self.silence_open_connections()

    def server_close(self):
        self.shutdown()
        super().server_close()
