"""An owner's operations on listings, with their effects on chat, offers and reviews."""
