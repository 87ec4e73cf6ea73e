pytest_plugins = [
    "tests.fixtures.database",
    "tests.fixtures.gateways",
    "tests.fixtures.application",
    "tests.fixtures.members",
    "tests.fixtures.devices",
]
