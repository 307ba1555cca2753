"""The production processes on loopback: Redis, two gunicorn servers, a Celery worker and beat."""

import os
import secrets
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path

from eavelight.settings import SERVER_DIRECTORY
from mail_sink import LOOPBACK_ADDRESS
from polling import TIMEOUT_SECONDS, wait_until


class ManagedProcess:
    def __init__(
        self, command: list[str], environment: dict[str, str], log_path: Path, ready_text: str
    ) -> None:
        self._command = command
        self._environment = environment
        self._log_path = log_path
        self._ready_text = ready_text
        self._process: subprocess.Popen[bytes] | None = None

    def read_log(self) -> str:
        """Return the output since the last start."""
        return self._log_path.read_text()

    def start(self) -> None:
        with self._log_path.open("w") as log_file:
            self._process = subprocess.Popen(
                self._command,
                cwd=SERVER_DIRECTORY,
                env=os.environ | self._environment,
                start_new_session=True,
                stderr=subprocess.STDOUT,
                stdout=log_file,
            )

    def is_ready(self) -> bool:
        if self._process is None or self._process.poll() is not None:
            raise RuntimeError(f"{self._command} is not running:\n{self.read_log()}")
        return self._ready_text in self.read_log()

    def kill(self) -> None:
        """End the process and its children without a shutdown, as a crash would."""
        if self._process:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()
            self._process = None

    @contextmanager
    def simulate_outage(self) -> Iterator[None]:
        self.kill()
        try:
            yield
        finally:
            self.start()
            wait_until(self.is_ready)


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as stack:
        return [
            stack.enter_context(socket.create_server((LOOPBACK_ADDRESS, 0))).getsockname()[1]
            for _ in range(port_count)
        ]


class Cluster:
    def __init__(self, database_url: str, smtp_port: int, output_directory: Path) -> None:
        redis_port, *server_ports = find_free_ports(3)
        self.redis_url = f"redis://{LOOPBACK_ADDRESS}:{redis_port}/0"
        self.server_urls = [f"http://{LOOPBACK_ADDRESS}:{port}" for port in server_ports]
        environment = {
            "DATABASE_URL": database_url,
            "ENCRYPTION_KEY": secrets.token_hex(),
            "MAIL_SENDER": "no-reply@eavelight.test",
            "RATE_LIMIT_MULTIPLIER": "1000",
            "REDIS_URL": self.redis_url,
            "SECRET_KEY": secrets.token_hex(),
            "SMTP_HOST": LOOPBACK_ADDRESS,
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "SMTP_USERNAME": "",
        }

        def define_process(name: str, ready_text: str, *command: str) -> ManagedProcess:
            log_path = output_directory / f"{name}.log"
            return ManagedProcess(list(command), environment, log_path, ready_text)

        redis = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--dir", str(output_directory)]
        gunicorn = [sys.executable, "-m", "gunicorn", f"--timeout={TIMEOUT_SECONDS}"]
        celery = [sys.executable, "-m", "celery", "--app=eavelight.worker"]
        worker = [*celery, "worker", "--loglevel=INFO", "--concurrency=1"]
        beat = [*celery, "beat", "--loglevel=INFO", f"--schedule={output_directory / 'beat'}"]
        self.redis = define_process("redis", "Ready to accept", *redis, "--port", str(redis_port))
        self.servers = [
            define_process(str(port), "Booting", *gunicorn, f"--bind={LOOPBACK_ADDRESS}:{port}")
            for port in server_ports
        ]
        self.worker = define_process("worker", " ready.", *worker)
        self.beat = define_process("beat", "beat: Starting", *beat)
        self.processes = [self.redis, *self.servers, self.worker, self.beat]


@contextmanager
def run_cluster(database_url: str, smtp_port: int, output_directory: Path) -> Iterator[Cluster]:
    cluster = Cluster(database_url, smtp_port, output_directory)
    with ExitStack() as stack:
        for process in cluster.processes:
            stack.callback(process.kill)
            process.start()
            wait_until(process.is_ready)
        yield cluster
