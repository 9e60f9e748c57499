"""The arguments and options of several command groups."""

from pathlib import Path
from typing import Annotated

import typer

ObserverCodeArgument = Annotated[str, typer.Argument(help="The observer's 8-character code.")]
CsvOutputOption = Annotated[Path, typer.Option(dir_okay=False, help="The CSV file to write.")]
FormKeyArgument = Annotated[str, typer.Argument(help="The form's formKey.")]
