import json
from decimal import Decimal
from pathlib import Path

import pytest

from app.gateways.kannel import GSM_7_CHARACTERS
from app.lots.rules import NOTIFYING_STAGES
from app.models.enums import Language, Stage
from app.notifications.templates import (
    DEFAULT_TEMPLATES,
    VARIABLE_PATTERN,
    WHATSAPP_VARIABLE_NAMES,
    format_weight,
    render_template,
    validate_templates,
)

REPOSITORY_ROOT = Path(__file__).parents[3]
WHATSAPP_PLACEHOLDERS = ["{{1}}", "{{2}}", "{{3}}", "{{4}}"]


def test_app_has_the_same_default_templates():
    app_templates = json.loads((REPOSITORY_ROOT / "src/domain/defaultTemplates.json").read_bytes())

    assert app_templates == DEFAULT_TEMPLATES


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("stage", sorted(NOTIFYING_STAGES))
def test_default_template_has_the_whatsapp_parameters_in_order(language, stage):
    variable_names = VARIABLE_PATTERN.findall(DEFAULT_TEMPLATES[language][stage])

    assert variable_names == WHATSAPP_VARIABLE_NAMES[stage]


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("stage", sorted(NOTIFYING_STAGES))
def test_docs_list_the_whatsapp_template_to_register(language, stage):
    placeholders = dict(zip(WHATSAPP_VARIABLE_NAMES[stage], WHATSAPP_PLACEHOLDERS, strict=False))

    body = render_template(DEFAULT_TEMPLATES[language][stage], placeholders)

    assert body in (REPOSITORY_ROOT / "docs/notifications.md").read_text(encoding="utf-8")


def test_english_defaults_need_no_unicode_sms():
    assert set("".join(DEFAULT_TEMPLATES[Language.ENGLISH].values())) <= GSM_7_CHARACTERS


@pytest.mark.parametrize("name", ["{code}", "{0.__class__}", "Ravi\nT.", r"\1 \g<0>", "100%s"])
def test_value_stays_text(name):
    assert render_template("{name}: {code}", {"name": name, "code": "L-1"}) == f"{name}: L-1"


def test_braces_that_name_no_variable_stay_text():
    assert render_template("{ {name.upper} {} }", {"name": "Ravi"}) == "{ {name.upper} {} }"


@pytest.mark.parametrize(
    ("weight_kg", "expected"), [("250.000", "250"), ("52.500", "52.5"), ("0.014", "0.014")]
)
def test_weight_has_no_trailing_zeros_or_exponent(weight_kg, expected):
    assert format_weight(Decimal(weight_kg)) == expected


def test_validation_accepts_every_variable():
    templates = {Stage.READY: "{name} {code} {stage} {rawKg} {dryKg}"}

    assert validate_templates(templates) == templates


@pytest.mark.parametrize("variable_name", ["balance", "Name", " name ", "പേര്"])
def test_validation_names_an_unknown_variable(variable_name):
    with pytest.raises(ValueError, match=variable_name):
        validate_templates({Stage.READY: "Hello {" + variable_name + "}"})


def test_validation_rejects_a_stage_without_a_message():
    with pytest.raises(ValueError, match="drying"):
        validate_templates({Stage.DRYING: "Drying"})


def test_validation_drops_an_empty_template():
    assert validate_templates({Stage.READY: ""}) == {}
