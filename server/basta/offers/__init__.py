"""Price and swap offers, and the reservations that they make."""
