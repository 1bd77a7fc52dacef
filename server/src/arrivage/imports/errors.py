from arrivage.core.errors import InvalidRequestError, PayloadTooLargeError


class EmptyFileError(InvalidRequestError):
    code = "import_file_empty"


class NotCsvError(InvalidRequestError):
    code = "import_not_csv"


class WorkbookError(InvalidRequestError):
    code = "import_workbook_or_archive"


class MalformedCsvError(InvalidRequestError):
    code = "import_csv_malformed"


class FileTooLargeError(PayloadTooLargeError):
    code = "import_file_too_large"


class TooManyRowsError(InvalidRequestError):
    code = "import_too_many_rows"


class ColumnsRequiredError(InvalidRequestError):
    code = "import_columns_required"


class LanguageRequiredError(InvalidRequestError):
    code = "import_language_required"
