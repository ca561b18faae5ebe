"""Rule-based base forms of English and Arabic tokens.

A token keeps all of its candidate forms, and two tokens match when they share one. A wrong
candidate (`boxe` from `boxes`) is rarely a word, so it rarely matches anything.
"""

from basta.core.normalization import tokenize_text

# Keeps a lexeme below PostgreSQL's limit of 2,046 bytes.
MAX_TOKEN_LENGTH = 40

STOP_WORDS = frozenset(
    tokenize_text("a an the and or of for with in on to و أو في من مع على عن إلى ال ل للبيع")
)

# (prefix, minimum stem length): the article, alone or after a particle, and the conjunction.
_PREFIX_RULES = (("ال", 2), ("وال", 2), ("بال", 3), ("لل", 3), ("و", 3))
# (suffix, replacement): English plurals, and Arabic sound plurals, duals and adjectives.
_SUFFIX_RULES = (
    ("s", ""),
    ("ses", "s"),
    ("xes", "x"),
    ("ches", "ch"),
    ("shes", "sh"),
    ("oes", "o"),
    ("ies", "y"),
    ("ves", "f"),
    ("ves", "fe"),
    ("ات", ""),
    ("ات", "ه"),
    ("ين", ""),
    ("تين", "ه"),
    ("يه", "ي"),
)
_MIN_SINGULAR_LENGTH = 3


def extract_words(text: str) -> list[str]:
    """Return the tokens of `text`, without stop words unless it has no other tokens."""
    tokens = [token[:MAX_TOKEN_LENGTH] for token in tokenize_text(text)]
    return [token for token in tokens if token not in STOP_WORDS] or tokens


def strip_prefixes(word: str) -> set[str]:
    """Return `word` and its forms without a leading article or conjunction."""
    return {word} | {
        word.removeprefix(prefix)
        for prefix, min_stem_length in _PREFIX_RULES
        if len(word) - len(prefix) >= min_stem_length
    }


def build_word_forms(word: str) -> set[str]:
    """Return `word` and its forms without a prefix, without a suffix and without both."""
    stems = strip_prefixes(word)
    singulars = {
        stem.removesuffix(suffix) + replacement
        for stem in stems
        for suffix, replacement in _SUFFIX_RULES
        if stem.endswith(suffix) and not stem.endswith("ss")
    }
    return stems | {singular for singular in singulars if len(singular) >= _MIN_SINGULAR_LENGTH}
