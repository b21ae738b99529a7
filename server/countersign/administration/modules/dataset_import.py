from countersign.administration.imports.reports import ImportOutcome
from countersign.administration.modules.import_plan import ModuleImportPlan
from countersign.administration.modules.selectors import Module
from countersign.core.spreadsheets.text import get_match_key
from countersign.curriculum.dataset import build_dataset_items, get_deleted_codes
from countersign.curriculum.models import ItemOrigin


def plan_dataset_import(module: Module) -> ModuleImportPlan:
    plan = ModuleImportPlan(
        protected_origins=(ItemOrigin.FILE, ItemOrigin.FORM),
        log_description=f"Imported the curriculum into {module.specialty.display_name}",
    )
    stored_items = {item.code: item for item in module.get_items()}
    codes_by_title = {get_match_key(item.title): code for code, item in stored_items.items()}
    deleted_codes = get_deleted_codes(module.college_id, module.specialty)

    for item in build_dataset_items(module.college_id, module.specialty):
        if item.code in stored_items:
            plan.merge_item(item, stored_items[item.code])
        elif item.code in deleted_codes:
            plan.report_item(item, "", ImportOutcome.KEPT, ["You deleted this item. It stays out."])
        elif own_code := codes_by_title.get(get_match_key(item.title)):
            message = f"Your own item {own_code} has this title, so it is not added."
            plan.report_item(item, "", ImportOutcome.KEPT, [message])
        else:
            plan.merge_item(item, stored=None)
    return plan
