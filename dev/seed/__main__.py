from pollpost.cli.runner import run_command
from seed.election_day import seed_election_day

run_command(seed_election_day)
