"""The metadata of every table, for Alembic."""

from importlib import import_module

from pollpost.database import Base

DOMAINS = [
    "auth",
    "jobs",
    "messages",
    "packages",
    "reports",
    "roster",
    "sos",
    "tracking",
    "training",
]

for domain in DOMAINS:
    import_module(f"pollpost.{domain}.models")

metadata = Base.metadata
