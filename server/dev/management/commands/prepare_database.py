from typing import Any

from django.core.management import BaseCommand, call_command

from countersign.colleges.models import College
from dev.database import create_database_if_missing
from dev.demo.loader import load_demo_data


class Command(BaseCommand):
    help = "Creates and migrates the development database, and loads the demo data once."

    def handle(self, *args: Any, **options: Any) -> None:
        create_database_if_missing()
        call_command("migrate", verbosity=0)
        if not College.objects.exists():
            self.stdout.write("Loading the demo data.")
            load_demo_data()
