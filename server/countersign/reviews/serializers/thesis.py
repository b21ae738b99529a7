from countersign.core.idempotency import MutationSerializer
from countersign.core.serializers import LongTextField, RevisionField
from countersign.reviews.serializers.feedback import FeedbackContentSerializer


class ThesisAcceptanceSerializer(MutationSerializer, FeedbackContentSerializer):
    revision = RevisionField(help_text="The revision that the reviewer saw.")


class ThesisRevisionSerializer(ThesisAcceptanceSerializer):
    comment = LongTextField(
        error_messages=dict.fromkeys(["required", "blank"], "Say what needs to change.")
    )
