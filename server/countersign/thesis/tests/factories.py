import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from countersign.core.uploads.validation import validate_upload
from countersign.thesis.models import ThesisItem
from countersign.thesis.services import store_version

PDF = b"%PDF-1.4\n%%EOF\n"


def build_file(name="Synopsis.pdf", content=PDF):
    return SimpleUploadedFile(name, content)


class ThesisItemFactory(factory.django.DjangoModelFactory):
    """Creates an item of the resident `user`, with a stored PDF as its latest version."""

    class Meta:
        model = ThesisItem

    class Params:
        user = None
        is_decided = factory.LazyAttribute(lambda item: item.status in ("accepted", "revise"))

    resident = factory.SelfAttribute("user.resident_profile")
    category = "synopsis"
    title = "Drains after hernia repair"
    archived = False
    status = factory.Maybe("archived", "accepted", "uploaded")
    decided_at = factory.Maybe("is_decided", factory.LazyFunction(timezone.now), None)
    decided_by_name = factory.Maybe("is_decided", "Dr. Anil Rao", "")

    @classmethod
    def _create(cls, model_class, *, archived, **fields):
        item = model_class.objects.create(**fields)
        store_version(item, validate_upload(build_file()))
        item.archived = archived
        item.save()
        return item
