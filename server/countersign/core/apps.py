from django.apps import AppConfig
from django.db.models import CharField, ForeignKey, UUIDField

from countersign.core.lookups import AnyLookup


class CoreConfig(AppConfig):
    name = "countersign.core"

    def ready(self) -> None:
        for field_class in (CharField, ForeignKey, UUIDField):
            field_class.register_lookup(AnyLookup)
