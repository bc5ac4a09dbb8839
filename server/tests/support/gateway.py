from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from urllib.parse import parse_qsl, urlsplit


class GatewayHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.messages.append(dict(parse_qsl(urlsplit(self.path).query)))
        if self.server.status_code is None:
            self.server.stop_event.wait()
            return
        self.send_response(self.server.status_code)
        self.send_header("Location", "/login")
        self.end_headers()

    def log_message(self, *arguments):
        pass


class MockGateway(ThreadingHTTPServer):
    """Records each query and answers with `status_code`, or never if that is None."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), GatewayHandler)
        self.messages = []
        self.status_code = 200
        self.stop_event = Event()
        self.url = f"http://127.0.0.1:{self.server_port}/send?to=91{{phone}}&content={{message}}"

    def get_last_code(self):
        return self.messages[-1]["content"][:6]


@contextmanager
def run_mock_gateway():
    with MockGateway() as gateway:
        Thread(target=gateway.serve_forever, args=[0.01]).start()
        try:
            yield gateway
        finally:
            gateway.stop_event.set()
            gateway.shutdown()
