"""Text search terms, word forms and synonyms in Arabic and English."""
