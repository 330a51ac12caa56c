"""Prepares the development database, then runs the API and the Celery worker."""

import argparse
import os
import subprocess
import sys

import django
import psycopg
import redis
import uvicorn
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from psycopg import sql


def prepare_database(*, is_reset: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    try:
        maintenance = psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True)
    except psycopg.OperationalError as error:
        sys.exit(
            f"Cannot connect to PostgreSQL: {error}\n"
            "Start PostgreSQL, or set DATABASE_URL in .env (see .env.example)."
        )
    with maintenance:
        identifier = sql.Identifier(name)
        if is_reset:
            maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not maintenance.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
    call_command("migrate", verbosity=0)


def add_demo_data() -> None:
    # These modules import models, which requires django.setup().
    from dev.demo import create_demo_family
    from dev.demo.family import DEMO_PASSWORD
    from porchlight.accounts.models import User

    if not User.objects.exists():
        create_demo_family()
    print(f"\nPorchlight API: {settings.PUBLIC_URL}\nDemo logins, password {DEMO_PASSWORD}:")
    print("  amina@example.com  parent (owner)    jonas@example.com  co-parent")
    print("  emir@example.com   adult             lena               child")
    print("  rosa@example.com   service worker    helga@example.com  observer\n", flush=True)


def start_worker() -> subprocess.Popen[bytes] | None:
    try:
        redis.Redis.from_url(settings.REDIS_URL).ping()
    except redis.RedisError:
        print("Redis is unreachable: live updates and background jobs are off. Phones poll.")
        return None
    schedule_path = settings.SERVER_DIRECTORY / "var" / f"{settings.SOCKET_CHANNEL}-schedule"
    schedule_path.parent.mkdir(exist_ok=True)
    celery = [sys.executable, "-m", "celery", "--app=porchlight.config", "--quiet"]
    options = ["--pool=solo", "--without-mingle", "--without-gossip", f"--schedule={schedule_path}"]
    return subprocess.Popen([*celery, "worker", "--beat", *options])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--scratch",
        metavar="SUFFIX",
        help="use an emptied database, DATABASE_URL's name plus _SUFFIX, on loopback, no reload",
    )
    parser.add_argument("--workers", type=int, default=1, help="API process count, with --scratch")
    arguments = parser.parse_args()
    is_scratch = arguments.scratch is not None
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    os.environ["DATABASE_SUFFIX"] = f"_{arguments.scratch}" if is_scratch else ""

    django.setup()
    prepare_database(is_reset=is_scratch)
    if not is_scratch:
        add_demo_data()
    connection.close()

    worker = start_worker()
    try:
        uvicorn.run(
            "porchlight.config.asgi:application",
            # A phone on the same network must reach the development server.
            host="127.0.0.1" if is_scratch else "0.0.0.0",
            port=int(settings.PORT),
            reload=not is_scratch,
            reload_dirs=None if is_scratch else ["porchlight", "dev"],
            workers=arguments.workers,
            log_level="warning",
            timeout_graceful_shutdown=1,
        )
    finally:
        if worker:
            worker.terminate()


if __name__ == "__main__":
    main()
