import re
from collections.abc import Mapping
from decimal import Decimal
from pathlib import Path

from pydantic import TypeAdapter

from app.lots.rules import NOTIFYING_STAGES
from app.models.customer import Customer
from app.models.enums import Language, Stage
from app.models.facility import Facility
from app.models.lot import Lot


def load_stage_texts(file_name: str) -> dict[Language, dict[Stage, str]]:
    content = Path(__file__).with_name(file_name).read_bytes()
    return TypeAdapter(dict[Language, dict[Stage, str]]).validate_json(content)


DEFAULT_TEMPLATES = load_stage_texts("default_templates.json")
STAGE_NAMES = load_stage_texts("stage_names.json")

VARIABLE_NAMES = ["name", "code", "stage", "rawKg", "dryKg"]
VARIABLE_PATTERN = re.compile(r"\{([^{}]*)\}")

# The positional parameters of the approved WhatsApp templates. A change needs a new approval.
WHATSAPP_VARIABLE_NAMES = {
    Stage.RECEIVED: ["name", "code", "rawKg"],
    Stage.DRIED: ["name", "code", "rawKg", "dryKg"],
    Stage.READY: ["name", "code", "dryKg"],
    Stage.PICKED_UP: ["name", "code", "dryKg"],
}


def validate_templates(templates: dict[Stage, str]) -> dict[Stage, str]:
    """Return `templates` without the empty ones, which mean the default, or raise `ValueError`."""
    for stage, template in templates.items():
        if stage not in NOTIFYING_STAGES:
            raise ValueError(f"stage {stage} sends no message, so it takes no template")
        for variable_name in VARIABLE_PATTERN.findall(template):
            if variable_name not in VARIABLE_NAMES:
                raise ValueError(f"template for {stage} has unknown variable {variable_name!r}")
    return {stage: template for stage, template in templates.items() if template}


def format_weight(weight_kg: Decimal | None) -> str:
    return "-" if weight_kg is None else f"{weight_kg.normalize():f}"


def get_variable_values(lot: Lot, customer: Customer, stage: Stage) -> dict[str, str]:
    return {
        "name": customer.name,
        "code": lot.code,
        "stage": STAGE_NAMES[customer.language][stage],
        "rawKg": format_weight(lot.raw_kg),
        # A lot that was taken in offline can be dry by the time its first message is rendered.
        "dryKg": format_weight(None if stage == Stage.RECEIVED else lot.dry_kg),
    }


def render_template(template: str, values: Mapping[str, str]) -> str:
    """Substitute in one pass, so that braces inside a value stay text."""
    return VARIABLE_PATTERN.sub(lambda match: values.get(match[1], match[0]), template)


def render_message(facility: Facility, lot: Lot, customer: Customer, stage: Stage) -> str:
    template = facility.templates.get(stage) or DEFAULT_TEMPLATES[customer.language][stage]
    return render_template(template, get_variable_values(lot, customer, stage))


def get_whatsapp_parameters(lot: Lot, customer: Customer, stage: Stage) -> list[str]:
    values = get_variable_values(lot, customer, stage)
    return [values[variable_name] for variable_name in WHATSAPP_VARIABLE_NAMES[stage]]
