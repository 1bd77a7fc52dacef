from arrivage.imports.analysis import analyze_file
from arrivage.imports.matching.index import MatchingIndex
from arrivage.imports.schemas import ImportOptions
from tests.factories.catalogue import build_catalogue

GENERIC_HEADER = "set;number;name;quantity"
INDEX = MatchingIndex(build_catalogue())


def analyze_content(content, **options):
    return analyze_file(INDEX, content, ImportOptions(**options))


def analyze_lines(*lines, **options):
    return analyze_content("\n".join(lines).encode(), **options)


def match_line(line, header=GENERIC_HEADER):
    [row] = analyze_lines(header, line).rows
    return row


def get_outcome(row):
    return row.card_id or row.reason
