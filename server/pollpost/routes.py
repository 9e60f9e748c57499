"""Every router of the API."""

from pollpost import health
from pollpost.auth import router as auth_router
from pollpost.devices import router as devices_router
from pollpost.events import router as events_router
from pollpost.events import staff_router as events_staff_router
from pollpost.imports import staff_router as imports_staff_router
from pollpost.messages import router as messages_router
from pollpost.messages import staff_router as messages_staff_router
from pollpost.packages import router as packages_router
from pollpost.packages import staff_router as packages_staff_router
from pollpost.reports import router as reports_router
from pollpost.reports import staff_router as reports_staff_router
from pollpost.roster import router as roster_router
from pollpost.roster import staff_router as roster_staff_router
from pollpost.sos import router as sos_router
from pollpost.sos import staff_router as sos_staff_router
from pollpost.tracking import router as tracking_router
from pollpost.tracking import staff_router as tracking_staff_router
from pollpost.training import router as training_router
from pollpost.training import staff_router as training_staff_router

# Routes are matched in order, so the election-day writes come first.
OBSERVER_ROUTERS = [
    reports_router.router,
    sos_router.router,
    tracking_router.router,
    devices_router.router,
    events_router.router,
    roster_router.router,
    training_router.router,
    messages_router.router,
    packages_router.router,
    auth_router.router,
    health.router,
]

STAFF_ROUTERS = [
    reports_staff_router.router,
    sos_staff_router.router,
    tracking_staff_router.router,
    events_staff_router.router,
    roster_staff_router.router,
    imports_staff_router.router,
    training_staff_router.router,
    messages_staff_router.router,
    packages_staff_router.router,
]
