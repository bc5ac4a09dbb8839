"""Creates the database that DATABASE_URL names, unless it exists."""

import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def create_database(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=5).close()
    except psycopg.OperationalError:
        name = str(conninfo_to_dict(database_url)["dbname"])
        with psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=5
        ) as connection:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


if __name__ == "__main__":
    from dev.settings import DATABASE_URL

    try:
        create_database(DATABASE_URL)
    except psycopg.Error as error:
        sys.exit(f"PostgreSQL is not usable at DATABASE_URL: {str(error).splitlines()[0]}")
