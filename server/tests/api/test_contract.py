"""Schemathesis sends valid and invalid requests to every operation of openapi.json."""

import hypothesis
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_openapi import OUTPUT_PATH

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(OUTPUT_PATH, config=config)


@schema.parametrize()
@hypothesis.settings(max_examples=15)
def test_response_matches_the_document(app, owner, path_parameters, case):
    # Real IDs take the request past the 404 that a generated one would get.
    case.path_parameters = {name: path_parameters[name] for name in case.path_parameters}

    response = case.call(app=app, headers={"Authorization": f"Bearer {owner.access_token}"})

    case.validate_response(response, checks=CHECKS)
