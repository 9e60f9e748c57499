"""A PostgreSQL cluster of the test's own, which it may crash."""

import os
import shutil
import signal
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

from tests.processes import ManagedProcess, find_free_port


def find_program(name):
    # Debian keeps the server programs off PATH.
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return Path(directory, name)


class PostgresProcess(ManagedProcess):
    def __init__(self, directory, user):
        port = find_free_port()
        options = ["-D", directory / "data", "-h", "127.0.0.1", "-p", port, "-k", ""]
        super().__init__(
            [find_program("postgres"), *options], directory / "postgres.log", port=port, user=user
        )
        self.url = f"postgresql://postgres@127.0.0.1:{port}"

    def kill(self, signal_number=signal.SIGQUIT):
        """An immediate shutdown: no checkpoint, so the next start runs crash recovery."""
        super().kill(signal_number)

    def is_accepting_connections(self):
        arguments = [find_program("pg_isready"), "--quiet", "--dbname", self.url]
        return subprocess.run(arguments).returncode == 0


@contextmanager
def create_cluster():
    """Yield the cluster's process, not yet started."""
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    with tempfile.TemporaryDirectory() as directory:
        if user:
            shutil.chown(directory, user)
        subprocess.run(
            [find_program("initdb"), "data", "--username=postgres", "--encoding=UTF8", "--no-sync"],
            cwd=directory,
            user=user,
            check=True,
            capture_output=True,
        )
        yield PostgresProcess(Path(directory), user)
