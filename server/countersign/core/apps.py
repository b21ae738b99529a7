from django.apps import AppConfig
from django.db.models import ForeignKey, UUIDField

from countersign.core.lookups import AnyLookup


class CoreConfig(AppConfig):
    name = "countersign.core"

    def ready(self) -> None:
        ForeignKey.register_lookup(AnyLookup)
        UUIDField.register_lookup(AnyLookup)
