from collections import Counter
from pathlib import Path

import typer
import yaml

from sayso.core.logging import configure_logging
from tests.fake_broker.conformance.traffic import record_responses
from tests.fake_broker.conformance.validation import find_operation


def check_conformance(openapi_directory: Path) -> None:
    configure_logging("WARNING")
    documents = [yaml.safe_load(path.read_text()) for path in openapi_directory.glob("*.yaml")]
    if not documents:
        raise typer.BadParameter(f"{openapi_directory} contains no .yaml file")
    exchange_counts, violations = Counter(), set()
    for response in record_responses():
        operation = find_operation(documents, response.request)
        exchange_counts[operation.name] += 1
        for message in operation.check_request(response.request):
            violations.add(f"{operation.name} request: {message}")
        for message in operation.check_response(response):
            violations.add(f"{operation.name} response: {message}")
    for violation in sorted(violations):
        print(violation)
    print(
        f"{exchange_counts.total()} requests and responses, {len(exchange_counts)} operations, "
        f"{len(violations)} violations"
    )
    raise typer.Exit(1 if violations else 0)


if __name__ == "__main__":
    typer.run(check_conformance)
