from uuid import uuid4

from dev.demo.family import DemoFamily
from porchlight.lists import services
from porchlight.lists.models import Aisle, List, ListItem, ListKind
from porchlight.sync.writes import FamilyWrite


def add_demo_records(write: FamilyWrite, demo: DemoFamily) -> None:
    def add_item(item_list: List, name: str, quantity: str = "", aisle: str = "other") -> ListItem:
        return services.add_item(
            write=write,
            actor=demo.parent,
            list_id=item_list.id,
            name=name,
            quantity=quantity,
            aisle=aisle,
            position=item_list.items.count(),
        )

    def check_item(item: ListItem) -> None:
        services.check_item(item, write=write, actor=demo.co_parent, device_id=uuid4())

    groceries = services.create_list(
        write=write,
        actor=demo.parent,
        title="Groceries",
        kind=ListKind.SHOPPING,
        shared_with_ids=[demo.service_worker.id, demo.observer.id],
    )
    add_item(groceries, "Bananas", "6", Aisle.PRODUCE)
    add_item(groceries, "Cherry tomatoes", "500 g", Aisle.PRODUCE)
    add_item(groceries, "Lemons", "3", Aisle.PRODUCE)
    add_item(groceries, "Milk", "2 l", Aisle.DAIRY)
    add_item(groceries, "Yogurt", "4", Aisle.DAIRY)
    check_item(add_item(groceries, "Bread", aisle=Aisle.BAKERY))
    check_item(add_item(groceries, "Coffee", aisle=Aisle.DRINKS))
    earlier_items = {
        "Rice": Aisle.PANTRY,
        "Apples": Aisle.PRODUCE,
        "Butter": Aisle.DAIRY,
        "Eggs": Aisle.DAIRY,
    }
    for name, aisle in earlier_items.items():
        write.delete_record(add_item(groceries, name, aisle=aisle))

    cleaning = services.create_list(
        write=write, actor=demo.parent, title="Saturday clean-up", kind=ListKind.HOUSEHOLD
    )
    check_item(add_item(cleaning, "Water the plants"))
    for name in ["Vacuum the stairs", "Change the towels", "Empty the bins"]:
        add_item(cleaning, name)

    gifts = services.create_list(
        write=write,
        actor=demo.parent,
        title="Birthday presents",
        kind=ListKind.SHOPPING,
        is_family_visible=False,
    )
    add_item(gifts, "Roller skates")
