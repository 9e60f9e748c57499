from pathlib import Path
from typing import Annotated

import typer

from pollpost.cli.runner import run_command
from pollpost.training import publishing

app = typer.Typer()


@app.command()
def publish_lessons(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Replace the course with the lessons, videos and quizzes of a JSON file."""
    publication = run_command(lambda resources: publishing.publish_lessons_file(resources, file))
    typer.echo(f"Published lessons: {publication.lesson_count}")
    if publication.withdrawn_lesson_keys:
        typer.echo(f"Withdrawn, as not in the file: {', '.join(publication.withdrawn_lesson_keys)}")
