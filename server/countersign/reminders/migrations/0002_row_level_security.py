from django.db import migrations

from countersign.core.policies import create_policies


class Migration(migrations.Migration):
    dependencies = [("core", "0002_row_level_security"), ("reminders", "0001_initial")]

    operations = [create_policies("reminders_reminderrun")]
