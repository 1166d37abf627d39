from pathlib import Path


def find_recordings(directory: Path, pattern: str) -> list[Path]:
    paths = sorted(directory.glob(pattern))
    assert paths, f"No file in {directory} matches {pattern}"
    return paths
