"""Settings for `gunicorn --config python:config.gunicorn`."""

import os

wsgi_app = "config.wsgi:application"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", 2 * (os.cpu_count() or 1) + 1))

# Workers share the loaded code, and invalid settings stop the server before it binds its port.
preload_app = True

# The app waits five minutes for an export, so a worker may take as long, also during a restart.
timeout = graceful_timeout = 300

# The default socket is in the home directory, which a service user lacks or two servers share.
control_socket_disable = True
