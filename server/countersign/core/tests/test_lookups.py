from uuid import uuid4

import pytest

from countersign.colleges.models import College

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("id_count", [0, 1, 2])
def test_any_matches_the_given_ids(id_count):
    ids = [College.objects.create(name=name).id for name in "ABC"][:id_count]

    assert {college.id for college in College.objects.filter(id__any=ids)} == set(ids)


def test_any_has_one_statement_for_any_number_of_ids():
    def compile_query(id_count):
        colleges = College.objects.filter(id__any=[uuid4() for _ in range(id_count)])
        return colleges.query.sql_with_params()[0]

    assert compile_query(2) == compile_query(60)


def test_any_matches_the_given_strings():
    for name in "ABC":
        College.objects.create(name=name)

    assert {college.name for college in College.objects.filter(name__any=["A", "C"])} == {"A", "C"}
