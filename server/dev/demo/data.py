"""Reads the demo data in the repository's dev/demo directory."""

import json
from typing import Any

from dev.databases import SERVER_DIRECTORY

DEMO_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "demo"
# Unsplash photos that this development dependency ships.
PHOTO_DIRECTORY = SERVER_DIRECTORY.parent / "node_modules/@vendure/create/assets/images"

Json = dict[str, Any]


def load_demo_file(name: str) -> Any:
    return json.loads((DEMO_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
