from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from app.lots.rules import STAGE_ORDER
from app.models.enums import Stage, SyncTable
from dev.server.seed.customers import SampleCustomer
from dev.server.seed.history import History

KG_PER_BAG = 45
CHAMBERS = ["1", "2", "3", "4"]
GRADE_NOTES = [
    "8 mm bold, deep green",
    "7 to 8 mm",
    "Njallani, second picking",
    "Mixed sizes",
    "Wet from rain",
    "Some ripe capsules, keep apart",
]
# The least and the most hours between the previous stage and this one.
HOURS_BEFORE_STAGE = {
    Stage.DRYING: (1, 3),
    Stage.DRIED: (20, 23),
    Stage.READY: (1, 2),
    Stage.PICKED_UP: (22, 24),
    Stage.CANCELLED: (1, 2),
}


@dataclass
class SampleLot:
    history: History
    id: str
    customer: SampleCustomer
    raw_kg: Decimal
    updated_at: datetime
    stage: Stage = Stage.RECEIVED
    last_event_id: str = ""

    def add_event(self, kind: str, stage: Stage, **fields: object) -> None:
        self.stage = stage
        self.last_event_id = self.history.add_write(
            SyncTable.STAGE_EVENTS,
            self.updated_at,
            {"lot_id": self.id, "kind": kind, "stage": stage, **fields},
            needs_owner=kind == "rollback",
        )

    def enter_stage(self, stage: Stage, **fields: object) -> None:
        self.updated_at += self.history.choose_duration(*HOURS_BEFORE_STAGE[stage])
        self.add_event("transition", stage, **fields)

    def advance_to_stage(self, final_stage: Stage, dry_kg: Decimal | None = None) -> None:
        random = self.history.random
        while self.stage != final_stage:
            stage = STAGE_ORDER[STAGE_ORDER.index(self.stage) + 1]
            if stage == Stage.DRYING:
                self.enter_stage(stage, chamber=random.choice(CHAMBERS))
            elif stage == Stage.DRIED:
                ratio = Decimal(random.randint(440, 540)) / 100
                self.enter_stage(stage, weight_kg=dry_kg or round(self.raw_kg / ratio, 1))
            else:
                self.enter_stage(stage)


def receive_lot(
    history: History,
    customer: SampleCustomer,
    received_at: datetime,
    raw_kg: Decimal | None = None,
) -> SampleLot:
    random = history.random
    raw_kg = raw_kg or Decimal(round(random.triangular(25, 480, 110) * 2)) / 2
    lot_id = history.add_write(
        SyncTable.LOTS,
        received_at,
        {
            "code": "L-0001-A",
            "assign_code": True,
            "customer_id": customer.id,
            "raw_kg": raw_kg,
            "bag_count": int(raw_kg // KG_PER_BAG) + 1,
            "grade_note": random.choice(GRADE_NOTES) if random.random() < 0.4 else None,
        },
    )
    lot = SampleLot(history, lot_id, customer, raw_kg, received_at)
    lot.add_event("transition", Stage.RECEIVED, weight_kg=raw_kg)
    return lot
