"""The listing model, its public point and status machine, and Browse."""
