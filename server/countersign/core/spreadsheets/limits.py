MAX_FILE_MEGABYTES = 5
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROW_COUNT = 5_000
MAX_COLUMN_COUNT = 100

# Non-empty rows of a sheet that are searched for the header.
MAX_TITLE_ROW_COUNT = 30
# Non-empty rows of a file, including titles, headers and the sheets that are not read.
MAX_SOURCE_ROW_COUNT = 4 * MAX_ROW_COUNT

# An XLSX file is a ZIP archive of XML parts. Parsing costs time and memory per XML element, so
# elements are limited as well as bytes. MAX_ROW_COUNT rows of 30 text columns fit.
MAX_EXPANDED_BYTES = 25 * 1024 * 1024
MAX_PART_COUNT = 500
MAX_CELL_ELEMENT_COUNT = 500_000
MAX_OTHER_ELEMENT_COUNT = 100_000

# Rows of all sheets, empty ones included: a row's number in the XML can be arbitrarily large.
MAX_SCANNED_ROW_COUNT = 2 * 1_048_576

# Longer text is truncated on reading. Every field's own limit is lower, so its row is refused.
MAX_CELL_LENGTH = 1_000
