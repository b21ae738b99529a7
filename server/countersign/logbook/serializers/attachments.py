from countersign.core.idempotency import RecordMutationSerializer
from countersign.core.uploads.fields import UploadField


class AttachmentSerializer(RecordMutationSerializer):
    file = UploadField()
