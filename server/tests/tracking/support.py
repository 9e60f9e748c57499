"""Requests as the phone and the security team send them."""

EVERYONE = {"everyone": True}


async def switch_tracking(client, security_headers, *, enabled, audience=EVERYONE, **properties):
    body = {"audience": audience, "enabled": enabled} | properties
    return await client.put("/staff/tracking", json=body, headers=security_headers)


async def get_tracking_state(client, headers):
    return (await client.get("/tracking", headers=headers)).raise_for_status().json()


async def post_tracking_points(client, headers, *points):
    return await client.post("/tracking/points", json={"points": points}, headers=headers)


async def list_stored_points(client, security_headers, observer):
    path = f"/staff/observers/{observer.observer_code}/points"
    return (await client.get(path, headers=security_headers)).raise_for_status().json()["items"]


async def request_location(client, security_headers, observer):
    """Return the request's id."""
    body = {"observerCode": observer.observer_code}
    response = await client.post("/staff/location-requests", json=body, headers=security_headers)
    return response.raise_for_status().json()["id"]


async def answer_request(client, headers, request_id, **answer):
    path = f"/location-requests/{request_id}/answer"
    return await client.post(path, json=answer, headers=headers)


async def get_request(client, security_headers, request_id):
    response = await client.get(f"/staff/location-requests/{request_id}", headers=security_headers)
    return response.raise_for_status().json()
