PERMISSIONS = {"location": True, "camera": True, "microphone": False, "notifications": True}


async def update_device(client, headers, **properties):
    defaults = {"platform": "android", "appVersion": "1.0.0", "permissions": PERMISSIONS}
    return await client.put("/device", json=defaults | properties, headers=headers)
