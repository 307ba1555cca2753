"""A loopback TCP proxy whose outage a test can simulate."""

import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from mail_sink import LOOPBACK_ADDRESS

BUFFER_SIZE = 65_536


def shut_down_connection(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


def copy_stream(source, destination):
    with suppress(OSError):
        destination.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        while chunk := source.recv(BUFFER_SIZE):
            destination.sendall(chunk)
    shut_down_connection(destination)


class ProxyHandler(BaseRequestHandler):
    def handle(self):
        self.server.connections.append(self.request)
        if not self.server.is_available:
            return
        with socket.create_connection(self.server.upstream_address) as upstream:
            Thread(target=copy_stream, args=(upstream, self.request), daemon=True).start()
            copy_stream(self.request, upstream)


class TcpProxy(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, upstream_address):
        super().__init__((LOOPBACK_ADDRESS, 0), ProxyHandler)
        self.port = self.server_address[1]
        self.upstream_address = upstream_address
        self.connections = []
        self.is_available = True

    @contextmanager
    def simulate_outage(self):
        """Close the open connections, and each new one, until the block ends."""
        self.is_available = False
        for connection in self.connections:
            shut_down_connection(connection)
        try:
            yield
        finally:
            self.is_available = True


@contextmanager
def run_tcp_proxy(upstream_host, upstream_port):
    with TcpProxy((upstream_host, upstream_port)) as proxy:
        Thread(target=proxy.serve_forever, daemon=True).start()
        yield proxy
        proxy.shutdown()
