def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]
