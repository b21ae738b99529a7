import gc
import os
from importlib import import_module

from django.conf import settings
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

application = get_wsgi_application()

# Loads the views before the first request, and exempts the loaded code from garbage collection,
# whose full passes would otherwise pause a request for up to 100 ms.
import_module(settings.ROOT_URLCONF)
gc.freeze()
