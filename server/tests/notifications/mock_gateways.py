"""Loopback servers that record requests and give queued answers, over HTTP/2 or HTTP/1.1."""

import json
import socketserver
from contextlib import contextmanager
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler
from threading import Thread

import h2.config
import h2.connection
import h2.events


@dataclass
class Request:
    path: str
    headers: dict
    body: bytes = b""


@dataclass
class Answer:
    status: int
    body: dict | None = None
    headers: dict = field(default_factory=dict)

    def encode_body(self):
        return b"" if self.body is None else json.dumps(self.body).encode()


class MockGateway(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, handler_class):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.url = f"http://127.0.0.1:{self.server_address[1]}"
        self.requests = []
        # Used in order. Any further request gets 200.
        self.answers = []

    def answer_request(self, request):
        self.requests.append(request)
        return self.answers.pop(0) if self.answers else Answer(200)


class Http1Handler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        answer = self.server.answer_request(Request(self.path, dict(self.headers), body))
        self.send_response_only(answer.status)
        for name, value in answer.headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(answer.encode_body())


class Http2Handler(socketserver.BaseRequestHandler):
    def handle(self):
        configuration = h2.config.H2Configuration(client_side=False, header_encoding="utf-8")
        connection = h2.connection.H2Connection(configuration)
        connection.initiate_connection()
        requests = {}
        while data := self.request.recv(65536):
            for event in connection.receive_data(data):
                if isinstance(event, h2.events.RequestReceived):
                    headers = dict(event.headers)
                    requests[event.stream_id] = Request(headers[":path"], headers)
                elif isinstance(event, h2.events.DataReceived):
                    requests[event.stream_id].body += event.data
                elif isinstance(event, h2.events.StreamEnded):
                    answer = self.server.answer_request(requests.pop(event.stream_id))
                    connection.send_headers(event.stream_id, [(":status", str(answer.status))])
                    connection.send_data(event.stream_id, answer.encode_body(), end_stream=True)
            self.request.sendall(connection.data_to_send())


@contextmanager
def run_gateway(handler_class):
    with MockGateway(handler_class) as gateway:
        Thread(target=gateway.serve_forever, args=[0.01], daemon=True).start()
        yield gateway
        gateway.shutdown()
