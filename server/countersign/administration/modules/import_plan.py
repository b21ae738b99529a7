from dataclasses import dataclass, field

from countersign.accounts.models import User
from countersign.administration.admin_log import record_admin_action
from countersign.administration.imports.reports import ImportOutcome, ImportReport, RowResult
from countersign.administration.modules import columns
from countersign.curriculum.models import CompetencyItem


@dataclass
class ModuleImportPlan:
    """The writes of an import. A stored item whose origin is in `protected_origins` is kept."""

    protected_origins: tuple[str, ...]
    log_description: str
    report: ImportReport = field(default_factory=ImportReport)
    changed_items: list[CompetencyItem] = field(default_factory=list)

    def merge_item(
        self, imported: CompetencyItem, stored: CompetencyItem | None, location: str = ""
    ) -> None:
        values = {name: getattr(imported, name) for name in columns.EDITABLE_FIELDS}
        differences = columns.describe_differences(stored, values) if stored else []
        if stored and not differences:
            self.report_item(stored, location, ImportOutcome.UNCHANGED, [])
        elif stored and stored.origin in self.protected_origins:
            message = f"Your edit stays. Replacing it would change {'; '.join(differences)}"
            self.report_item(stored, location, ImportOutcome.KEPT, [message])
        else:
            self.changed_items.append(imported)
            outcome = ImportOutcome.UPDATED if stored else ImportOutcome.ADDED
            self.report_item(imported, location, outcome, differences)

    def report_item(
        self, item: CompetencyItem, location: str, outcome: ImportOutcome, messages: list[str]
    ) -> None:
        detail = columns.describe_requirements(item)
        self.report.rows.append(RowResult(location, item.title, detail, outcome, messages))

    def save(self, admin: User) -> None:
        if not self.changed_items:
            return
        # The upsert keeps a stored item's id, and with it the links from residents' entries.
        CompetencyItem.objects.bulk_create(
            self.changed_items,
            update_conflicts=True,
            unique_fields=["college", "specialty", "code"],
            update_fields=[*columns.EDITABLE_FIELDS, "count_source", "origin", "updated_at"],
        )
        record_admin_action(admin, f"{self.log_description}: {self.report.describe_changes()}")
