pytest_plugins = [
    "tests.fixtures.accounts",
    "tests.fixtures.database",
    "tests.fixtures.gateways",
    "tests.fixtures.application",
    "tests.fixtures.members",
    "tests.fixtures.devices",
]
