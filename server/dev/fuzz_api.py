"""Runs Schemathesis on openapi.yaml against a temporary server: python -m dev.fuzz_api"""

import dev.setup_django  # noqa: F401, I001

import subprocess
import sys

from accounts.tokens import create_token
from dev.processes import SERVER_DIRECTORY, run_gunicorn
from dev.temporary_database import create_signed_in_device, use_temporary_database

# These two invalidate the token, so each runs alone, with a token of its own.
OPERATION_FILTERS = [
    ["--exclude-operation-id-regex", "revokeDevice|deleteAccount"],
    ["--include-operation-id", "revokeDevice"],
    ["--include-operation-id", "deleteAccount"],
]
EXCLUDED_CHECKS = [
    # A well-formed but wrong code gives 400.
    "positive_data_acceptance",
    # A push answers 200 and lists an invalid record under `rejected`.
    "negative_data_rejection",
]


def run_schemathesis(base_url: str, operation_filter: list[str]) -> int:
    token = create_token(create_signed_in_device("9000000001"))
    return subprocess.call(
        [
            *(sys.executable, "-m", "schemathesis.cli", "run", "openapi.yaml"),
            *("--url", base_url, "--header", f"Authorization: Bearer {token}"),
            *("--checks", "all", "--exclude-checks", ",".join(EXCLUDED_CHECKS)),
            *("--phases", "coverage,fuzzing", "--max-examples", "100"),
            *("--generation-deterministic", "--suppress-health-check", "all"),
            *operation_filter,
        ],
        cwd=SERVER_DIRECTORY,
    )


def main() -> int:
    with use_temporary_database(), run_gunicorn({"LOG_LEVEL": "ERROR"}) as base_url:
        exit_codes = [run_schemathesis(base_url, arguments) for arguments in OPERATION_FILTERS]
    return int(any(exit_codes))


if __name__ == "__main__":
    sys.exit(main())
