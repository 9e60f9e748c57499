"""A stand-in for gorush in sync mode, written from its `router/server.go` and `logx/log.go`."""

import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

PLATFORM_NAMES = {1: "ios", 2: "android"}


class FakeGateway(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), PushHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/api/push"
        self.status_code = 200
        # The key "" fails a whole notification, as an FCM credential error does.
        self.errors_by_token = {}
        self.hides_tokens = True
        self.notifications = []
        self.authorization = None

    def list_tokens(self):
        return [token for notification in self.notifications for token in notification["tokens"]]

    def build_logs(self, notifications):
        return [
            {
                "type": "failed-push",
                "platform": PLATFORM_NAMES[notification["platform"]],
                "token": f"{'*' * 10}{token[10:-10]}{'*' * 10}"
                if token and self.hides_tokens
                else token,
                "message": notification.get("message", ""),
                "error": self.errors_by_token[token],
            }
            for notification in notifications
            for token in [*notification["tokens"], ""]
            if token in self.errors_by_token
        ]


class PushHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.notifications += request["notifications"]
        self.server.authorization = self.headers["Authorization"]
        self.send_response(self.server.status_code)
        self.end_headers()
        logs = self.server.build_logs(request["notifications"])
        self.wfile.write(json.dumps({"success": "ok", "logs": logs}).encode())


@contextmanager
def run_fake_gateway():
    with FakeGateway() as gateway:
        Thread(target=gateway.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield gateway
        finally:
            gateway.shutdown()
