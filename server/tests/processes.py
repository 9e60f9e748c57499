"""Real processes on loopback ports, for tests that stop, kill or multiply them."""

import asyncio
import inspect
import json
import os
import signal
import socket
import subprocess
import sys
from pathlib import Path

from pydantic import SecretStr

START_TIMEOUT_SEC = 60
CLI_PATH = Path(sys.executable).with_name("pollpost")


async def wait_until(get_result, timeout_sec=10):
    """Poll a synchronous or asynchronous function, and return its first truthy result."""
    async with asyncio.timeout(timeout_sec):
        while True:
            result = get_result()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def build_environment(settings):
    """The environment variables that reproduce `settings`."""
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }


class ManagedProcess:
    """Runs for the duration of `async with`. It can be killed and started again meanwhile."""

    def __init__(self, arguments, log_path, *, port=None, environment=None, user=None):
        self.arguments = [str(argument) for argument in arguments]
        self.log_path = log_path
        self.port = port
        self.environment = os.environ | (environment or {})
        self.user = user
        self.process = None

    async def __aenter__(self):
        try:
            await self.start()
        except BaseException:
            self.kill()
            raise
        return self

    async def __aexit__(self, *_):
        self.kill()

    async def start(self):
        self._spawn()
        await wait_until(self._is_ready, START_TIMEOUT_SEC)

    def kill(self, signal_number=signal.SIGKILL):
        if self.process is not None and self.process.poll() is None:
            os.killpg(self.process.pid, signal_number)
            self.process.wait()

    def is_accepting_connections(self):
        return self.port is None or is_port_open(self.port)

    def read_log(self):
        return self.log_path.read_text()

    def _spawn(self):
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.arguments,
                env=self.environment,
                cwd=self.log_path.parent,
                user=self.user,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def _is_ready(self):
        if self.process.poll() is not None:
            raise RuntimeError(f"{self.arguments} exited at start-up:\n{self.read_log()}")
        return self.is_accepting_connections()


class ApiProcess(ManagedProcess):
    def __init__(self, settings, directory, *uvicorn_options):
        port = find_free_port()
        arguments = [sys.executable, "-m", "uvicorn", "--factory", "pollpost.main:create_app"]
        super().__init__(
            [*arguments, "--port", port, *uvicorn_options],
            directory / f"api-{port}.log",
            port=port,
            environment=build_environment(settings),
        )
        self.url = f"http://127.0.0.1:{port}"


class WorkerProcess(ManagedProcess):
    def __init__(self, settings, directory):
        arguments = [sys.executable, "-m", "celery", "--app", "pollpost.worker", "worker"]
        super().__init__(
            [*arguments, "--beat", "--concurrency=1", "--loglevel=INFO"],
            directory / "worker.log",
            environment=build_environment(settings),
        )


class WatchProcess(ManagedProcess):
    """`pollpost watch-alarms`, with its output redirected to a file."""

    def __init__(self, settings, directory):
        super().__init__(
            [CLI_PATH, "watch-alarms"],
            directory / "watch-alarms.log",
            environment=build_environment(settings),
        )

    async def wait_for_event(self, event_type):
        """Return the newest event, once it has the type `event_type`."""

        def find_event():
            *complete_lines, _ = self.read_log().split("\n")
            events = [json.loads(line) for line in complete_lines if line.startswith("{")]
            return events and events[-1]["type"] == event_type and events[-1]

        return await wait_until(find_event, START_TIMEOUT_SEC)


class RedisProcess(ManagedProcess):
    def __init__(self, directory):
        port = find_free_port()
        super().__init__(
            ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""],
            directory / "redis.log",
            port=port,
        )
        self.url = f"redis://127.0.0.1:{port}"
