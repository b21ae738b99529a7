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

# At the default threshold of 700, most requests trigger a collection that promotes their own live
# objects. That garbage causes a full pass of 15 to 30 ms about every 150 requests. A much higher
# threshold would make each young collection that long instead.
gc.set_threshold(3000)
