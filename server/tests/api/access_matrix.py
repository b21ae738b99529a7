"""
Reads `access_matrix.txt`: the status that each actor gets for each operation's sample request.

`peer` is another resident of the department, `unlinked` a guide there without a link, `applicant`
its unapproved faculty member, `other_hod` the head of another department, and `external_*` belong
to another college. `disabled` is the row's first allowed actor, disabled while signed in.
"""

from pathlib import Path

HEADER, *ROWS = map(str.split, Path(__file__).with_suffix(".txt").read_text().splitlines())

ACCESS_MATRIX = {
    operation_id: dict(zip(HEADER[1:], statuses, strict=True)) for operation_id, *statuses in ROWS
}


def get_first_allowed_actor(operation_id):
    return next(actor for actor, status in ACCESS_MATRIX[operation_id].items() if status == "ok")
