from dataclasses import dataclass
from decimal import Decimal

from app.models.enums import Language, SyncTable
from dev.server.seed.history import History

FACILITY_RATE_PER_KG = Decimal("4.00")
REGISTRATION_DAYS_AGO = 45
FIRST_PHONE_NUMBER = 919000000120

NAMES_BY_LANGUAGE = {
    Language.ENGLISH: [
        "Annamma Joseph",
        "Benny Kurian",
        "Celine Mathew",
        "Devassy P. O.",
        "Elsamma Thomas",
        "George Varghese Puthenpurackal",
        "Haridas Nair",
        "Jomon Chacko",
        "Kunjumon K. K.",
        "Mini Sebastian",
        "Muhammed Shafi",
        "Nirmala Estate",
        "Prakash Menon",
        "Rosamma Antony",
        "Sabu John",
        "Shaji Abraham",
        "Sunitha Rajan",
        "Vinod Kumar",
    ],
    Language.MALAYALAM: [
        "അജിത് കുമാർ",
        "ബിന്ദു സുരേഷ്",
        "ചാക്കോ വർഗീസ്",
        "ഗോപാലകൃഷ്ണൻ",
        "ജോസ് മാത്യു",
        "ലീലാമ്മ തോമസ്",
        "മോഹനൻ പിള്ള",
        "രാജമ്മ",
        "സജി കുര്യൻ",
        "തങ്കച്ചൻ",
    ],
    Language.TAMIL: [
        "அழகர்சாமி",
        "கருப்பையா",
        "லட்சுமி",
        "முருகன்",
        "முத்துலட்சுமி",
        "பாண்டியன்",
        "ராஜேந்திரன்",
        "செல்வி",
        "வேலுச்சாமி",
    ],
}

NOTES_BY_NAME = {
    "Annamma Joseph": "Her son Tijo collects",
    "Nirmala Estate": "Settles by bank at the end of the month",
    "Sabu John": "Call before 8 pm",
    "തങ്കച്ചൻ": "ചാക്കുകൾ തിരികെ കൊടുക്കണം",
    "முருகன்": "Comes from Cumbum on Saturdays",
}


@dataclass(frozen=True)
class SampleCustomer:
    id: str
    rate_per_kg: Decimal


def add_customer(
    history: History, name: str, rate_per_kg: Decimal | None = None, **fields: object
) -> SampleCustomer:
    customer_id = history.add_write(
        SyncTable.CUSTOMERS,
        history.choose_working_time(REGISTRATION_DAYS_AGO),
        {"name": name, "rate_per_kg": rate_per_kg, **fields},
        needs_owner=True,
    )
    return SampleCustomer(customer_id, rate_per_kg or FACILITY_RATE_PER_KG)


def add_customers(history: History) -> list[SampleCustomer]:
    """Add every customer except the one with a test login."""
    customers = [
        add_customer(history, "Pappachan"),
        add_customer(
            history, "Highrange Growers Society", Decimal("3.80"), phone=f"+{FIRST_PHONE_NUMBER}"
        ),
    ]
    for language, names in NAMES_BY_LANGUAGE.items():
        for name in names:
            customer = add_customer(
                history,
                name,
                phone=f"+{FIRST_PHONE_NUMBER + len(customers)}",
                preferred_channel=history.random.choice(["sms", "whatsapp"]),
                language=language,
                notes=NOTES_BY_NAME.get(name),
            )
            customers.append(customer)
    return customers
