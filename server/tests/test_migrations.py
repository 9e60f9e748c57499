from alembic import command

from tests.databases import create_alembic_config, create_temporary_database


def test_migrations_match_the_models(database_url):
    # Raises if autogenerate would produce an operation.
    command.check(create_alembic_config(database_url))


def test_migrations_can_be_reverted_and_applied_again():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)
