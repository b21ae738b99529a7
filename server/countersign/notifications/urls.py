from django.urls import path

from countersign.notifications.views import devices, inbox

urlpatterns = [
    path("notifications", inbox.NotificationListView.as_view()),
    path("notifications/unread-count", inbox.UnreadCountView.as_view()),
    path("notifications/mark-all-read", inbox.MarkAllReadView.as_view()),
    path("notifications/<uuid:notification_id>", inbox.NotificationView.as_view()),
    path("device-token", devices.DeviceTokenView.as_view()),
    path("push-messages", devices.PushMessageListView.as_view()),
    path("push-messages/acknowledge", devices.PushAcknowledgementView.as_view()),
]
