import os
import signal
from typing import Any

from django.core.management import BaseCommand, CommandParser
from django.core.servers.basehttp import ThreadedWSGIServer
from django.core.wsgi import get_wsgi_application
from django.db import connection
from django.test.testcases import QuietWSGIRequestHandler

from dev.database import connect_to_server
from dev.demo.loader import load_demo_data


class RequestHandler(QuietWSGIRequestHandler):
    # Nagle's algorithm delays each response on a keep-alive connection by 40 ms.
    disable_nagle_algorithm = True


class TestServer(ThreadedWSGIServer):
    request_queue_size = 256


class Command(BaseCommand):
    help = "Serves the API on a temporary database until SIGINT or SIGTERM."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--port", type=int, default=0, help="Default: any free port.")
        parser.add_argument("--demo-data", action="store_true")

    def handle(self, *args: Any, port: int, demo_data: bool, **options: Any) -> None:
        connect_to_server().close()
        signal.signal(signal.SIGTERM, signal.default_int_handler)
        connection.settings_dict["TEST"]["NAME"] = f"test_countersign_{os.getpid()}"
        connection.creation.create_test_db(verbosity=0, autoclobber=True, serialize=False)
        try:
            if demo_data:
                load_demo_data()
            server = TestServer(("127.0.0.1", port), RequestHandler)
            server.set_app(get_wsgi_application())
            self.stdout.write(f"Test server listening on port {server.server_port}.")
            self.stdout.flush()
            server.serve_forever()
        except KeyboardInterrupt:
            self.stdout.write("Stopping the test server.")
        finally:
            connection.creation.destroy_test_db(verbosity=0)
