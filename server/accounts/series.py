"""Bill series: '' for an account's first device, then B to Z, then AA to ZZ."""

from string import ascii_uppercase

# A third letter would take a bill number past the 16 characters that GST Rule 46 allows.
BILL_SERIES = (
    "",
    *ascii_uppercase[1:],
    *(first + second for first in ascii_uppercase for second in ascii_uppercase),
)
