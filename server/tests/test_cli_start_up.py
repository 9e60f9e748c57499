import subprocess
import sys


def test_cli_does_not_import_fastapi():
    program = "import sys, pollpost.cli.main; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", program], text=True).split()

    assert "fastapi" not in module_names
