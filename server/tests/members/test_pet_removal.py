from porchlight.health.models import HealthItem


def test_removing_a_pet_erases_its_health_records(demo, parent_client):
    parent_client.create_record("health-items", member_id=demo.pet.id, type="allergy", name="Wheat")

    parent_client.delete(f"members/{demo.pet.id}")

    assert not HealthItem.objects.exists()
