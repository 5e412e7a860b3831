import re
import unicodedata

# Only the accents of Latin, Greek and Cyrillic: marks in other scripts distinguish words.
COMBINING_ACCENTS = re.compile("[\u0300-\u036f]")
# Letters whose stroke or missing dot has no Unicode decomposition.
BASE_LETTERS = str.maketrans("øłđħ\N{LATIN SMALL LETTER DOTLESS I}", "oldhi")


def normalize_name(name: str) -> str:
    """Return the form in which names are compared: no case, accents or extra spaces."""
    decomposed_name = unicodedata.normalize("NFKD", name).casefold()
    return " ".join(COMBINING_ACCENTS.sub("", decomposed_name).translate(BASE_LETTERS).split())
