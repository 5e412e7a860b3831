"""Operator command that removes a reported run or account."""

import argparse
import asyncio
import sys
from uuid import UUID

from app.config import Settings
from app.errors import NotFoundError
from app.resources import open_resources
from app.riders.deletion import delete_account
from app.runs.deletion import delete_run

COMMANDS = {"remove-run": delete_run, "remove-account": delete_account}


async def run_command(command: str, target_id: UUID) -> None:
    async with open_resources(Settings()) as resources, resources.open_database() as db:
        await COMMANDS[command](db, resources, target_id)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m app.moderation", description=__doc__)
    parser.add_argument("command", choices=COMMANDS)
    parser.add_argument("id", type=UUID)
    arguments = parser.parse_args()
    try:
        asyncio.run(run_command(arguments.command, arguments.id))
    except NotFoundError:
        sys.exit(f"{arguments.command}: id {arguments.id} does not exist")
    print(f"Removed {arguments.id}")


if __name__ == "__main__":
    main()
