"""Finds the conventional modules of the feature packages, such as `basta.chat.routes`."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import basta


def import_feature_modules(module_name: str) -> list[ModuleType]:
    packages = [module.name for module in pkgutil.iter_modules(basta.__path__) if module.ispkg]
    qualified_names = [f"basta.{package}.{module_name}" for package in packages]
    return [import_module(name) for name in qualified_names if find_spec(name)]
