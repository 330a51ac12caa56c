from tests.media.support import upload_image


def create_task(client, assignee, **fields):
    """Return the new task's route."""
    fields = {"title": "Feed the fish", "assignee_id": assignee and assignee.id, **fields}
    return f"tasks/{client.create_record('tasks', **fields)}"


def submit_photo_task(parent_client, child_client, points=7):
    """Return the route of a task that waits for approval."""
    route = create_task(parent_client, child_client.member, points=points, requires_photo=True)
    response = child_client.post(f"{route}/complete", {"photo_key": upload_image(child_client)})
    assert response.status_code == 200, response.content
    return route
