import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from tests.support.services import HOST, find_free_ports, require_service, wait_until_listening

ACCESS_KEY_ID = "test-access-key"
SECRET_ACCESS_KEY = "test-secret-key"
INTERNAL_PORT_FLAGS = (
    "-master.port",
    "-master.port.grpc",
    "-volume.port",
    "-volume.port.grpc",
    "-filer.port",
    "-filer.port.grpc",
    "-s3.port.grpc",
)


@contextmanager
def run_seaweedfs(data_directory: Path) -> Iterator[str]:
    """Run SeaweedFS, and yield the URL of its S3 endpoint."""
    executable = shutil.which("weed")
    require_service(executable is not None, "weed is not on PATH")
    s3_port, *internal_ports = find_free_ports(1 + len(INTERNAL_PORT_FLAGS))
    command = [
        executable,
        "server",
        "-s3",
        f"-dir={data_directory}",
        f"-ip={HOST}",
        f"-ip.bind={HOST}",
        f"-s3.port={s3_port}",
        *map("{}={}".format, INTERNAL_PORT_FLAGS, internal_ports),
        "-s3.port.iceberg=0",
        # Relative, because the path of a Unix socket has at most about 100 bytes.
        "-s3.localSocket=s3.sock",
        "-filer.localSocket=filer.sock",
        "-master.telemetry=false",
        "-master.volumeSizeLimitMB=64",
        "-volume.max=32",
    ]
    credentials = {"AWS_ACCESS_KEY_ID": ACCESS_KEY_ID, "AWS_SECRET_ACCESS_KEY": SECRET_ACCESS_KEY}
    with subprocess.Popen(command, cwd=data_directory, env=os.environ | credentials) as process:
        try:
            wait_until_listening(s3_port)
            yield f"http://{HOST}:{s3_port}"
        finally:
            process.kill()
