from django.apps import apps
from django.db.migrations.autodetector import MigrationAutodetector
from django.db.migrations.loader import MigrationLoader
from django.db.migrations.state import ProjectState


def test_migrations_match_the_models():
    loader = MigrationLoader(connection=None)
    autodetector = MigrationAutodetector(loader.project_state(), ProjectState.from_apps(apps))

    assert autodetector.changes(loader.graph) == {}
