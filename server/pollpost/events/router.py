from fastapi import APIRouter

router = APIRouter(tags=["events"])

# Operations declared here put the WebSocket frame schemas into the OpenAPI document.
webhooks = APIRouter()
