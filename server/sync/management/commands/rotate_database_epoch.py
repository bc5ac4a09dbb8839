from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from sync.epoch import rotate_database_epoch

DEFAULT_SKIP_COUNT = 26
MAX_SKIP_COUNT = 200


class Command(BaseCommand):
    help = "Run after restoring the database from a backup, before the server takes requests."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--skip-series",
            type=int,
            default=DEFAULT_SKIP_COUNT,
            help="The most devices that one account can have added since the backup "
            "(default: %(default)s).",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        skip_count = options["skip_series"]
        if not 1 <= skip_count <= MAX_SKIP_COUNT:
            raise CommandError(
                f"--skip-series must be from 1 to {MAX_SKIP_COUNT}, got {skip_count}"
            )
        epoch = rotate_database_epoch(skip_count)
        self.stdout.write(f"databaseEpoch is now {epoch}; skipped {skip_count} series per account")
