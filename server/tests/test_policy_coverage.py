from django.db import connection


def test_every_product_table_has_row_level_security(db):
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT tablename FROM pg_tables"
            " WHERE schemaname = 'public' AND NOT rowsecurity AND tablename !~ '^(django|auth)_'"
        )
        assert cursor.fetchall() == []
