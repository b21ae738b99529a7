import psycopg
from django.core.management import CommandError
from django.db import connection
from psycopg import sql


def connect_to_server() -> psycopg.Connection:
    """Connects to the `postgres` database of the server that DATABASE_URL names."""
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise CommandError(f"Cannot reach PostgreSQL; check DATABASE_URL: {cause}") from error


def database_exists(name: str) -> bool:
    with connect_to_server() as server:
        return server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount > 0


def create_database_if_missing() -> None:
    name = connection.settings_dict["NAME"]
    if database_exists(name):
        return
    with connect_to_server() as server:
        try:
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege as error:
            raise CommandError("The user in DATABASE_URL needs CREATEDB and CREATEROLE.") from error
