"""Conversations, messages, receipts and typing."""
