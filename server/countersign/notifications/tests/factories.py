import factory

from countersign.notifications.models import Notification


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    kind = "entry_verified"
    title = "Entry verified"
    body = "Dr. Anil Rao verified your entry."
    path = "/logbook"
