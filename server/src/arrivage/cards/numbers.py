"""Collector numbers, which are text: "006", "TG05", "24a"."""

import re

LEADING_ZEROS_PATTERN = re.compile(r"(?<!\d)0+(?=\d)")
NUMBER_PATTERN = re.compile(r"(\D*)(\d*)(.*)")


def strip_leading_zeros(text: str) -> str:
    return LEADING_ZEROS_PATTERN.sub("", text)


def build_sort_key(number: str) -> tuple[str, int, str]:
    prefix, digits, suffix = NUMBER_PATTERN.findall(number)[0]
    return prefix, int(digits or 0), suffix
