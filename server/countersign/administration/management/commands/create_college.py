from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser
from django.db import connection, transaction

from countersign.accounts.serializers.fields import EmailField
from countersign.administration.invitations import build_invitation_link
from countersign.administration.people.access import create_admin
from countersign.colleges.models import College
from countersign.core.error_handlers import flatten_field_errors
from countersign.core.errors import RuleError
from countersign.core.serializers import Serializer, TitleField
from countersign.core.text import collapse_whitespace
from countersign.curriculum.dataset import load_specialties


class OptionsSerializer(Serializer):
    name = TitleField()
    state = TitleField()
    admin_name = TitleField()
    admin_email = EmailField()


def validate_options(options: dict[str, Any]) -> dict[str, str]:
    serializer = OptionsSerializer(data=options)
    if not serializer.is_valid():
        errors = flatten_field_errors(serializer.errors)
        raise CommandError(
            " ".join(f"--{name.replace('_', '-')}: {message}" for name, message in errors.items())
        )
    return {name: collapse_whitespace(value) for name, value in serializer.validated_data.items()}


@transaction.atomic
def create_college(*, name: str, state: str, admin_name: str, admin_email: str) -> None:
    if College.objects.filter(name__iexact=name, state__iexact=state).exists():
        raise CommandError(f"--name: the college {name!r} already exists in {state}.")
    load_specialties()
    college = College.objects.create(name=name, state=state)
    try:
        create_admin(college, full_name=admin_name, email=admin_email)
    except RuleError as error:
        raise CommandError(f"--admin-email: {admin_email} already has an account.") from error


class Command(BaseCommand):
    help = "Creates a college and emails an invitation to its first admin."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True, help="The college's name, as printed.")
        parser.add_argument("--state", required=True, help="The state or union territory.")
        parser.add_argument("--admin-name", required=True, help="The first admin's full name.")
        parser.add_argument("--admin-email", required=True, help="Receives the invitation.")

    def handle(self, *args: Any, **options: Any) -> None:
        values = validate_options(options)
        if College._meta.db_table not in connection.introspection.table_names():
            raise CommandError("The database has no tables. Run `manage.py migrate` first.")
        create_college(**values)
        self.stdout.write(
            f"Created {values['name']} and queued an invitation to {values['admin_email']}.\n"
            f"The admin sets a password at {build_invitation_link(values['admin_email'])}"
        )
